import { findClashingVisitIds } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { formatDay, formatTime } from '../../utils/format';
import { getLocalDate, toTimestamp } from '../../utils/localTime';
import { AppText, Card, LiveList, Row, Stack, Touchable } from '../common';
import { compareVisits, getVisitPills } from './visitText';

const VisitBlock = ({ visit, isClashing }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { tints, outlines } = useTheme();
  const { label, tone } = isClashing ? { label: 'Clash', tone: 'danger' } : getVisitPills(visit)[0];

  return (
    <Touchable
      onPress={() => navigation.navigate('Visit', { id: visit.id })}
      style={[styles.block, { backgroundColor: tints[tone], borderColor: outlines[tone] }]}
    >
      <AppText variant="badge">{formatTime(visit.plannedStart)}</AppText>
      <AppText variant="caption" tone="textSecondary" numberOfLines={2}>
        {visit.hospital.name}
      </AppText>
      <AppText variant="caption" tone="textSecondary">
        {visit.ticketId ? 'Repair' : 'Maintenance'}
      </AppText>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
};

const groupByTechnician = (visits) => {
  const rowsById = new Map();
  for (const visit of [...visits].sort(compareVisits)) {
    const id = visit.technicianId ?? 'unassigned';
    if (!rowsById.has(id)) rowsById.set(id, { id, name: visit.technician?.name ?? '', visits: [] });
    rowsById.get(id).visits.push(visit);
  }
  return [...rowsById.values()].sort((first, second) => first.name.localeCompare(second.name));
};

/** A week at a desk: a row per technician, with unassigned visits first, and a column for each of `dates`. */
export const WeekGrid = ({ source, dates, today, empty }) => {
  const styles = useStyles(createStyles);
  const clashingIds = findClashingVisitIds(source.rows);

  const header = (
    <Row gap="xs" style={styles.header}>
      {dates.map((date) => (
        <AppText key={date} variant="label" tone={date === today ? 'primary' : 'textSecondary'} style={styles.day}>
          {date === today ? 'Today' : formatDay(toTimestamp({ date }))}
        </AppText>
      ))}
    </Row>
  );
  const renderRow = ({ name, visits }) => (
    <Card>
      <AppText variant="heading" tone={name ? 'text' : 'warning'}>
        {name || 'No technician yet'}
      </AppText>
      <Row gap="xs" style={styles.week}>
        {dates.map((date) => (
          <Stack key={date} gap="xs" isFlexible style={styles.cell}>
            {visits
              .filter((visit) => getLocalDate(visit.plannedStart) === date)
              .map((visit) => (
                <VisitBlock key={visit.id} visit={visit} isClashing={clashingIds.has(visit.id)} />
              ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );

  return (
    <LiveList
      source={{ ...source, rows: groupByTechnician(source.rows) }}
      header={header}
      renderRow={renderRow}
      empty={empty}
      emptyIcon={CalendarDays}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { paddingHorizontal: SPACE.md },
    day: { flex: 1, textAlign: 'center' },
    week: { alignItems: 'stretch' },
    cell: { borderRadius: RADIUS.pill, backgroundColor: colors.background },
    block: { padding: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.pill },
  });
