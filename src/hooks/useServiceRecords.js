import { getVisitReportsQuery, isMachineServiced } from '@mendward/domain';
import { sharePdf } from '../services/printService';
import { renderJobRecord } from '../services/reports/jobRecord';
import { readDataUrl } from '../services/reports/readDataUrl';
import { renderVisitRecord } from '../services/reports/visitRecord';
import { THEMES } from '../theme/themes';
import { UserError } from '../utils/errors';
import { useUriResolver } from './useAttachments';
import { useLiveQuery, useOrganization, useRowsById } from './useRows';
import { useMember } from './useSession';
import { useTicketDetails } from './useTicketDetails';

const INCOMPLETE_MESSAGE = 'Part of this record is not on this device yet. Check your signal and try again.';
const SHARED_VISIT_MESSAGE = 'Another technician recorded part of this visit. Ask a manager for the whole record.';

const usePrintContext = () => {
  const organization = useOrganization();
  return () => {
    if (!organization) throw new UserError(INCOMPLETE_MESSAGE);
    return { organization, colors: THEMES.light.colors, now: Date.now() };
  };
};

// The copy on a finished ticket or visit is not refreshed, so it lacks a serial or UDI that was entered later.
const useMachineIdentity = () => {
  const machinesById = useRowsById('machines');
  return (machineId, copy) => {
    const { name, serial, udi, assetTag } = machinesById.get(machineId) ?? copy;
    return { ...copy, name, serial, udi, assetTag };
  };
};

const embedPhoto = async (attachment, resolveUri) => {
  try {
    const uri = await resolveUri(attachment);
    return { ...attachment, dataUrl: uri && (await readDataUrl(uri, attachment.mimeType)) };
  } catch (cause) {
    throw new UserError('A photo of this job could not be loaded. Check your signal and try again.', { cause });
  }
};

/** Returns a function that shares a repair's service record as a PDF. */
export const useShareJobRecord = ({ ticket, reports, attachments }) => {
  const getPrintContext = usePrintContext();
  const identifyMachine = useMachineIdentity();
  const resolveUri = useUriResolver();
  const { events } = useTicketDetails(ticket.id);

  return async () => {
    const reportPhotos = attachments.filter((attachment) => attachment.reportId);
    // Every report is submitted with a photo, so a report without one is still loading.
    const hasAllPhotos = reports.every((report) => reportPhotos.some((photo) => photo.reportId === report.id));
    if (events.isLoading || !hasAllPhotos) throw new UserError(INCOMPLETE_MESSAGE);

    const photos = await Promise.all(reportPhotos.map((photo) => embedPhoto(photo, resolveUri)));
    const machine = identifyMachine(ticket.machineId, ticket.machine);
    const html = renderJobRecord({ ticket, machine, events: events.rows, reports, photos }, getPrintContext());
    await sharePdf({ html, fileName: `service-record-${ticket.reference}.pdf` });
  };
};

/** Returns a function that shares a maintenance visit's service record as a PDF. */
export const useShareVisitRecord = (visit) => {
  const member = useMember();
  const getPrintContext = usePrintContext();
  const identifyMachine = useMachineIdentity();
  const reports = useLiveQuery(getVisitReportsQuery(member, visit.id), { isEnabled: !visit.ticketId }).rows;

  return async () => {
    const reportsByMachineId = new Map(reports.map((report) => [report.machineId, report]));
    if (visit.machines.some(({ id }) => isMachineServiced(visit, id) && !reportsByMachineId.has(id))) {
      const isSharedVisit = member.role === 'technician' && visit.assignedTechnicianIds.length > 1;
      throw new UserError(isSharedVisit ? SHARED_VISIT_MESSAGE : INCOMPLETE_MESSAGE);
    }
    const machines = visit.machines.map((machine) => identifyMachine(machine.id, machine));
    const html = renderVisitRecord({ visit, machines, reportsByMachineId }, getPrintContext());
    await sharePdf({ html, fileName: `maintenance-record-${visit.roundDate}.pdf` });
  };
};
