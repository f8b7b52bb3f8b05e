import { getVisitReportsQuery, isMachineServiced } from '@mendward/domain';
import { DetailPage, InlineList, Page, RowCard } from '../../components/common';
import { describeMachine } from '../../components/machines/machinePresenters';
import { ReportCard } from '../../components/reports/ReportCard';
import { MaintenanceForm } from '../../components/visits/MaintenanceForm';
import { useLiveQuery } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';

/** One machine on a maintenance visit: its record, or for the technician the form while it is still due. */
export const MaintenanceRecordScreen = ({ route }) => {
  const { visitId, machineId } = route.params;
  const member = useMember();
  const reports = useLiveQuery(getVisitReportsQuery(member, visitId));

  const renderRecord = (visit) => {
    const machine = visit.machines.find(({ id }) => id === machineId);
    const headerProps = { eyebrow: visit.hospital.name, title: 'Maintenance record' };
    const machineCard = machine && <RowCard title={machine.name} detail={describeMachine(machine)} />;
    if (machine && member.role === 'technician' && !isMachineServiced(visit, machineId))
      return (
        <MaintenanceForm visitId={visitId} machineId={machineId} {...headerProps}>
          {machineCard}
        </MaintenanceForm>
      );
    return (
      <Page {...headerProps}>
        {machineCard}
        <InlineList
          source={{ ...reports, rows: reports.rows.filter((report) => report.machineId === machineId) }}
          empty="This machine has not been serviced on this visit."
          renderRow={(report) => <ReportCard report={report} />}
        />
      </Page>
    );
  };

  return (
    <DetailPage title="Maintenance record" collection="visits" id={visitId} keepsLastRow>
      {renderRecord}
    </DetailPage>
  );
};
