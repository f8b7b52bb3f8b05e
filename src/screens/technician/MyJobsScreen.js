import Wrench from 'lucide-react-native/icons/wrench';
import { FilterChips, LiveList } from '../../components/common';
import { NextStepButton } from '../../components/jobs/NextStepButton';
import { HomePage } from '../../components/notifications/HomePage';
import { TicketCard } from '../../components/tickets/TicketCard';
import { useJobs } from '../../hooks/useJobs';

const TABS = {
  offered: { label: 'Offered', empty: 'No jobs are on offer in your regions.' },
  assigned: { label: 'Assigned', empty: 'You have no jobs. Look under Offered for one to take.' },
  done: { label: 'Done', empty: 'Jobs that you finish will appear here.' },
};

export const MyJobsScreen = ({ navigation, route }) => {
  const jobs = useJobs();
  const tab = route.params?.tab in TABS ? route.params.tab : 'assigned';
  const options = Object.entries(TABS).map(([value, { label }]) => ({
    value,
    label,
    count: jobs.jobsByTab[value].length,
  }));

  return (
    <HomePage
      isList
      toolbar={<FilterChips options={options} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />}
    >
      <LiveList
        source={{ ...jobs, rows: jobs.jobsByTab[tab] }}
        empty={TABS[tab].empty}
        emptyIcon={Wrench}
        renderRow={(ticket) => (
          <TicketCard ticket={ticket}>{ticket.status === 'open' && <NextStepButton ticket={ticket} />}</TicketCard>
        )}
      />
    </HomePage>
  );
};
