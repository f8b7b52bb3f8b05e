import { getVisitRangeQuery, shiftDate } from '@mendward/domain';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { IconButton, Page } from '../../components/common';
import { VisitsByDay } from '../../components/visits/VisitsByDay';
import { WeekGrid } from '../../components/visits/WeekGrid';
import { useNow } from '../../hooks/useNow';
import { useLiveQuery } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';
import { useIsWide } from '../../hooks/useTheme';
import { formatCalendarDate } from '../../utils/format';
import { getLocalDate, toTimestamp } from '../../utils/localTime';

const DAYS_PER_WEEK = 7;
const EMPTY_MESSAGE = 'No visits this week. Contracts and assigned tickets add them.';

export const WeekScreen = () => {
  const now = useNow();
  const isWide = useIsWide();
  const [firstDate, setFirstDate] = useState(() => getLocalDate(startOfISOWeek(now)));
  const nextFirstDate = shiftDate(firstDate, DAYS_PER_WEEK);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(firstDate, index));
  const visits = useLiveQuery(
    getVisitRangeQuery(useMember(), toTimestamp({ date: firstDate }), toTimestamp({ date: nextFirstDate })),
  );

  const actions = (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => setFirstDate(shiftDate(firstDate, -DAYS_PER_WEEK))}
      />
      <IconButton icon={ChevronRight} label="Next week" onPress={() => setFirstDate(nextFirstDate)} />
    </>
  );

  return (
    <Page eyebrow={`Week of ${formatCalendarDate(firstDate)}`} title="Visits" actions={actions} isList isWide>
      {isWide ? (
        <WeekGrid source={visits} dates={dates} today={getLocalDate(now)} empty={EMPTY_MESSAGE} />
      ) : (
        <VisitsByDay source={visits} empty={EMPTY_MESSAGE} />
      )}
    </Page>
  );
};
