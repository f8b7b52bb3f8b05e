import { getServiceHistoryQuery } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useMember } from '../../hooks/useSession';
import { formatDate } from '../../utils/format';
import { AppText, InlineList, RowCard, Section } from '../common';

export const ServiceHistory = ({ machine }) => {
  const navigation = useNavigation();
  const reports = usePagedQuery(getServiceHistoryQuery(useMember(), machine.id), { revision: machine.updatedAt });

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
            onPress={() => navigation.navigate('Ticket', { id: report.ticketId })}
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
