import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { formatDateTime, formatTime, joinDetails } from '../../utils/format';
import { AppText, Touchable } from '../common';
import { describeVisitWork, getVisitPills } from './visitText';

const getStatus = (visit, isClashing) => {
  if (isClashing) return { label: 'Clash', tone: 'danger' };
  return visit.rescheduleRequest ? { label: 'Asks to move', tone: 'warning' } : getVisitPills(visit)[0];
};

/** One visit in a cell of `WeekGrid`. */
export const VisitBlock = ({ visit, isClashing }) => {
  const navigation = useNavigation();
  const { tints, outlines } = useTheme();
  const { label, tone } = getStatus(visit, isClashing);

  return (
    <Touchable
      aria-label={joinDetails(formatDateTime(visit.plannedStart), visit.hospital.name, describeVisitWork(visit), label)}
      onPress={() => navigation.navigate('Visit', { id: visit.id })}
      style={[styles.block, { backgroundColor: tints[tone], borderColor: outlines[tone] }]}
    >
      <AppText variant="badge">{formatTime(visit.plannedStart)}</AppText>
      <AppText variant="caption" tone="textSecondary" numberOfLines={visit.status === 'done' ? 1 : 2}>
        {visit.hospital.name}
      </AppText>
      {visit.status !== 'done' && (
        <AppText variant="caption" tone="textSecondary">
          {visit.ticketId ? 'Repair' : 'Maintenance'}
        </AppText>
      )}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({ block: { padding: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.pill } });
