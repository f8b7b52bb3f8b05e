import { findClashingVisitIds, formatCount, groupByKey, isActiveTechnician, isAway } from '@mendward/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet } from 'react-native';
import { useRowsById } from '../../hooks/useRows';
import { useIsDesktop, useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { formatDay } from '../../utils/format';
import { getLocalDate, toTimestamp } from '../../utils/localTime';
import { AppText, Card, LiveList, Row, Stack } from '../common';
import { VisitBlock } from './VisitBlock';
import { compareVisits } from './visitText';

const NAME_COLUMN_WIDTH = 132;
const UNASSIGNED_ID = 'unassigned';

const compareRows = (first, second) =>
  Number(first.visits.length === 0) - Number(second.visits.length === 0) || first.name.localeCompare(second.name);

const buildRows = (visits, membersById) => {
  if (visits.length === 0) return [];
  const visitsById = groupByKey([...visits].sort(compareVisits), (visit) => visit.technicianId ?? UNASSIGNED_ID);
  const technicianIds = [...membersById.values()].filter(isActiveTechnician).map(({ id }) => id);

  return [...new Set([...visitsById.keys(), ...technicianIds])]
    .map((id) => {
      const member = membersById.get(id);
      const ownVisits = visitsById.get(id) ?? [];
      return { id, member, visits: ownVisits, name: member?.displayName ?? ownVisits[0].technician?.name ?? '' };
    })
    .sort(compareRows);
};

/** A week at a desk: a column for each of `dates`, and rows for unassigned visits, busy technicians and free ones. */
export const WeekGrid = ({ source, dates, today, empty }) => {
  const styles = useStyles(createStyles);
  const hasNameColumn = useIsDesktop();
  const rows = buildRows(source.rows, useRowsById('memberships'));
  const clashingIds = findClashingVisitIds(source.rows);

  const renderCell = ({ member, visits }, date) => (
    <Stack key={date} gap="xs" isFlexible style={styles.cell}>
      {member && date >= today && isAway(member, date) && (
        <AppText variant="caption" tone="textSecondary" isCentered style={styles.away}>
          Away
        </AppText>
      )}
      {visits
        .filter((visit) => getLocalDate(visit.plannedStart) === date)
        .map((visit) => (
          <VisitBlock key={visit.id} visit={visit} isClashing={clashingIds.has(visit.id)} />
        ))}
    </Stack>
  );
  const renderRow = (row) => (
    <Card gap="none" style={[styles.card, hasNameColumn && styles.cardWithNameColumn]}>
      <Stack gap="none" style={[styles.name, hasNameColumn && { width: NAME_COLUMN_WIDTH }]}>
        <AppText variant="label" tone={row.name ? 'text' : 'warning'}>
          {row.name || 'No technician yet'}
        </AppText>
        <AppText variant="caption" tone="textQuiet">
          {formatCount(row.visits.length, 'visit')}
        </AppText>
      </Stack>
      <Row gap="xs" isFlexible={hasNameColumn} style={styles.week}>
        {dates.map((date) => renderCell(row, date))}
      </Row>
    </Card>
  );

  return (
    <>
      <Row gap="xs" style={[styles.header, hasNameColumn && { marginLeft: NAME_COLUMN_WIDTH }]}>
        {dates.map((date) => (
          <AppText key={date} variant="label" tone={date === today ? 'primary' : 'textSecondary'} style={styles.day}>
            {date === today ? 'Today' : formatDay(toTimestamp({ date }))}
          </AppText>
        ))}
      </Row>
      <LiveList source={{ ...source, rows }} renderRow={renderRow} empty={empty} emptyIcon={CalendarDays} />
    </>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
    day: { flex: 1, textAlign: 'center' },
    card: { padding: SPACE.sm, borderRadius: RADIUS.control },
    cardWithNameColumn: { flexDirection: 'row' },
    name: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
    week: { alignItems: 'stretch' },
    cell: { borderRadius: RADIUS.pill, backgroundColor: colors.background },
    away: { paddingVertical: SPACE.sm },
  });
