import { isOverdue } from '@mendward/domain';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Wrench from 'lucide-react-native/icons/wrench';
import { Hero, LiveList, SegmentedTabs, Stack } from '../../components/common';
import { NextStepButton } from '../../components/jobs/NextStepButton';
import { HomePage } from '../../components/notifications/HomePage';
import { TicketCard } from '../../components/tickets/TicketCard';
import { VisitCard } from '../../components/visits/VisitCard';
import { useJobs } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/format';
import { getLocalDate } from '../../utils/localTime';

const EMPTY_MESSAGES = {
  offered: 'No jobs are on offer in your regions.',
  assigned: 'You have no jobs. Look under Offered for one to take.',
  today: 'Nothing is planned for today. Look under Offered for a job to take.',
  done: 'Jobs that you finish will appear here.',
};

export const MyJobsScreen = ({ navigation, route }) => {
  const now = useNow();
  const tab = Object.keys(EMPTY_MESSAGES).includes(route.params?.tab) ? route.params.tab : 'assigned';
  const jobs = useJobs(tab);
  const showTab = (value) => navigation.setParams({ tab: value });
  const todayCount = jobs.today.rows.length;
  const overdueCount = jobs.assigned.rows.filter((ticket) => isOverdue(ticket, now)).length;
  const doneTodayCount = jobs.done.rows.filter(
    (ticket) => getLocalDate(ticket.resolvedAt) === getLocalDate(now),
  ).length;

  const header = (
    <Stack>
      <Hero
        eyebrow={formatDay(now)}
        value={jobs.today.isLoading ? '–' : todayCount}
        label={todayCount === 1 ? 'job today' : 'jobs today'}
        onPress={() => showTab('today')}
        chips={[
          { label: `${overdueCount} overdue`, icon: Clock, tone: 'danger', onPress: () => showTab('assigned') },
          {
            label: `${jobs.offered.rows.length} on offer`,
            icon: Inbox,
            tone: 'warning',
            onPress: () => showTab('offered'),
          },
        ]}
      />
      <SegmentedTabs
        label="Jobs"
        value={tab}
        onChange={showTab}
        options={[
          { value: 'offered', label: 'Offered', count: jobs.offered.rows.length },
          { value: 'assigned', label: 'Assigned', count: jobs.assigned.rows.length },
          { value: 'today', label: 'Today', count: todayCount },
          { value: 'done', label: 'Done', count: `${doneTodayCount} today` },
        ]}
      />
    </Stack>
  );

  // Accepting follows the job to Assigned. Otherwise the next offer's button would move under a second tap.
  const renderRow = (row) =>
    row.contractId ? (
      <VisitCard visit={row} />
    ) : (
      <TicketCard ticket={row}>
        {row.status === 'open' && <NextStepButton key={row.id} ticket={row} onSent={() => showTab('assigned')} />}
      </TicketCard>
    );

  return (
    <HomePage isList>
      <LiveList
        source={jobs[tab]}
        header={header}
        empty={EMPTY_MESSAGES[tab]}
        emptyIcon={Wrench}
        renderRow={renderRow}
      />
    </HomePage>
  );
};
