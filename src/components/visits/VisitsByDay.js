import { findClashingVisitIds } from '@mendward/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { SPACE } from '../../theme/tokens';
import { formatDay } from '../../utils/format';
import { getLocalDate } from '../../utils/localTime';
import { AppText, LiveList } from '../common';
import { VisitCard } from './VisitCard';
import { compareVisits } from './visitText';

/** A list of visits in time order, with a heading for each day and clashes marked. */
export const VisitsByDay = ({ source, ...listProps }) => {
  const today = getLocalDate(useNow());
  const clashingIds = findClashingVisitIds(source.rows);
  const rows = [...source.rows].sort(compareVisits).map((visit, index, visits) => {
    const date = getLocalDate(visit.plannedStart);
    return {
      id: visit.id,
      visit,
      date,
      isFirstOfDay: index === 0 || getLocalDate(visits[index - 1].plannedStart) !== date,
    };
  });

  const renderRow = ({ visit, date, isFirstOfDay }) => (
    <>
      {isFirstOfDay && (
        <AppText variant="heading" role="heading" aria-level={2} style={styles.day}>
          {date === today ? 'Today' : formatDay(visit.plannedStart)}
        </AppText>
      )}
      <VisitCard visit={visit} isClashing={clashingIds.has(visit.id)} />
    </>
  );
  return <LiveList source={{ ...source, rows }} renderRow={renderRow} emptyIcon={CalendarDays} {...listProps} />;
};

const styles = StyleSheet.create({ day: { marginVertical: SPACE.sm } });
