import { dateSchema, getVisitRangeQuery, shiftDate } from '@mendward/domain';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { Button, Page, SegmentedTabs } from '../../components/common';
import { VisitsByDay } from '../../components/visits/VisitsByDay';
import { WeekGrid } from '../../components/visits/WeekGrid';
import { DAYS_PER_WEEK, WeekPicker } from '../../components/visits/WeekPicker';
import { useNow } from '../../hooks/useNow';
import { useLiveQuery } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';
import { useIsWide } from '../../hooks/useTheme';
import { getLocalDate, toTimestamp } from '../../utils/localTime';

const EMPTY_MESSAGE = 'No visits this week. Contracts and assigned tickets add them.';

const isOutstanding = (visit) => visit.status !== 'done';
const FILTERS = [
  { value: 'outstanding', label: 'To do', matches: isOutstanding, empty: 'Every visit this week is done.' },
  {
    value: 'unassigned',
    label: 'Unassigned',
    matches: (visit) => isOutstanding(visit) && !visit.technician,
    empty: 'Every visit this week has a technician.',
  },
  { value: 'done', label: 'Done', matches: (visit) => !isOutstanding(visit), empty: 'No visit this week is done yet.' },
];

const getWeekStart = (date) => getLocalDate(startOfISOWeek(toTimestamp({ date })));

export const WeekScreen = ({ navigation, route: { params = {} } }) => {
  const today = getLocalDate(useNow());
  const isWide = useIsWide();
  const firstDate = getWeekStart(dateSchema.safeParse(params.date).data ?? today);
  const nextFirstDate = shiftDate(firstDate, DAYS_PER_WEEK);
  const visits = useLiveQuery(
    getVisitRangeQuery(useMember(), toTimestamp({ date: firstDate }), toTimestamp({ date: nextFirstDate })),
  );

  const showDate = (date) => navigation.setParams({ date });
  const weekPicker = <WeekPicker firstDate={firstDate} onChange={showDate} />;
  const actions = (
    <>
      {firstDate !== getWeekStart(today) && (
        <Button variant="link" label="This week" onPress={() => showDate(undefined)} />
      )}
      {isWide && weekPicker}
    </>
  );

  if (isWide) {
    const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(firstDate, index));
    return (
      <Page title="Visits" actions={actions} isList isWide>
        <WeekGrid source={visits} dates={dates} today={today} empty={EMPTY_MESSAGE} />
      </Page>
    );
  }

  const filter = FILTERS.find(({ value }) => value === params.filter) ?? FILTERS[0];
  const toolbar = (
    <>
      {weekPicker}
      <SegmentedTabs
        label="Visits"
        options={FILTERS.map((option) => ({
          ...option,
          count: visits.isLoading ? '–' : visits.rows.filter(option.matches).length,
        }))}
        value={filter.value}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
    </>
  );
  return (
    <Page title="Visits" actions={actions} toolbar={toolbar} isList>
      <VisitsByDay
        source={{ ...visits, rows: visits.rows.filter(filter.matches) }}
        empty={visits.rows.length === 0 ? EMPTY_MESSAGE : filter.empty}
      />
    </Page>
  );
};
