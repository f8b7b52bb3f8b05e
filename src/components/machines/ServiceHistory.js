import { getServiceHistoryQuery } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useMember } from '../../hooks/useSession';
import { formatDate } from '../../utils/format';
import { AppText, InlineList, RowCard, Section } from '../common';
import { getReportPills } from '../reports/reportPills';

export const ServiceHistory = ({ machine }) => {
  const navigation = useNavigation();
  const reports = usePagedQuery(getServiceHistoryQuery(useMember(), machine.id), { revision: machine.updatedAt });

  const openReport = ({ ticketId, visitId, machineId }) =>
    ticketId
      ? navigation.navigate('Ticket', { id: ticketId }, { pop: true })
      : navigation.navigate('MaintenanceRecord', { visitId, machineId });

  return (
    <Section title="Service history">
      <InlineList
        source={reports}
        empty="This machine has not been serviced yet."
        emptyIcon={Wrench}
        renderRow={(report) => (
          <RowCard
            title={formatDate(report.submittedAt)}
            detail={report.technicianName}
            pills={getReportPills(report)}
            onPress={() => openReport(report)}
          >
            <AppText variant="detail" numberOfLines={3}>
              {report.workDone}
            </AppText>
          </RowCard>
        )}
      />
    </Section>
  );
};
