import { canFinishWithoutVisit, getMinutesOnSite, submitReport } from '@mendward/domain';
import { createId } from '../utils/createId';
import { parseInteger } from '../utils/parseInteger';
import { useCommandForm, useFieldValue } from './useCommandForm';
import { useNow } from './useNow';

// The outcome and the minutes are null until they are edited, so that a draft keeps following the ticket.
const EMPTY_REPORT = {
  outcome: null,
  workDone: '',
  attachments: [],
  parts: [],
  readings: [],
  minutesOnSite: null,
  signatoryName: '',
  signature: null,
};

/** The Service Report form of `ticket`, with the outcome and the minutes that it currently shows. */
export const useReportForm = (ticket, onSent) => {
  const isWithoutVisit = canFinishWithoutVisit(ticket);
  const defaultOutcome = isWithoutVisit ? 'fixed_remotely' : 'repaired';
  const timelineMinutes = String(getMinutesOnSite(ticket, useNow()));
  const { form, submit } = useCommandForm({
    definition: submitReport,
    draftKey: `report:${ticket.id}`,
    defaultValues: { ...EMPTY_REPORT, wasOutOfUse: !ticket.isMachineUsable },
    toInput: (values) => ({
      ...values,
      ticketId: ticket.id,
      reportId: createId(),
      isWithoutVisit,
      outcome: values.outcome ?? defaultOutcome,
      minutesOnSite: parseInteger(values.minutesOnSite ?? timelineMinutes),
      parts: values.parts.map((part) => ({ ...part, qty: parseInteger(part.qty) })),
    }),
    onSent,
  });
  const outcome = useFieldValue(form, 'outcome') ?? defaultOutcome;
  const minutesOnSite = useFieldValue(form, 'minutesOnSite') ?? timelineMinutes;

  return { form, submit, isWithoutVisit, outcome, minutesOnSite };
};
