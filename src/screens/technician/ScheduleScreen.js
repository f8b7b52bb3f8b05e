import { Page } from '../../components/common';
import { VisitsByDay } from '../../components/visits/VisitsByDay';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { getLocalDate } from '../../utils/localTime';

export const ScheduleScreen = () => {
  const today = getLocalDate(useNow());
  const visits = useRows('visits');
  const rows = visits.rows.filter(
    (visit) =>
      visit.status === 'planned' ||
      visit.needsAttention ||
      getLocalDate(visit.finishedAt ?? visit.plannedStart) >= today,
  );

  return (
    <Page title="Schedule" isList>
      <VisitsByDay source={{ ...visits, rows }} empty="No visits are planned for you. Accepting a job adds one." />
    </Page>
  );
};
