import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { formatCalendarDate } from '../../utils/format';
import { AppText, Button, Card, Row } from '../common';

const HALF_HEIGHT = 64;
const BAR_SHARE = 0.66;

/** Tickets opened (above the line) and resolved (below it) on each of `days`, on one scale. */
export const TrendChart = ({ days, onShowOpened, onShowResolved }) => {
  const { colors } = useTheme();
  const openedTotal = days.reduce((total, day) => total + day.openedCount, 0);
  const resolvedTotal = days.reduce((total, day) => total + day.resolvedCount, 0);
  const maxCount = Math.max(1, ...days.flatMap((day) => [day.openedCount, day.resolvedCount]));
  const getHeight = (count) => (count / maxCount) * (HALF_HEIGHT - 2);
  const slotPercent = 100 / days.length;

  const renderDay = ({ date, openedCount, resolvedCount }, index) => {
    const barProps = {
      x: `${(index + (1 - BAR_SHARE) / 2) * slotPercent}%`,
      width: `${BAR_SHARE * slotPercent}%`,
      rx: 2,
    };
    return (
      <G key={date}>
        <Rect
          {...barProps}
          y={HALF_HEIGHT - 2 - getHeight(openedCount)}
          height={getHeight(openedCount)}
          fill={colors.primary}
        />
        <Rect {...barProps} y={HALF_HEIGHT + 2} height={getHeight(resolvedCount)} fill={colors.good} />
      </G>
    );
  };

  return (
    <Card gap="xs">
      <Row style={styles.spread}>
        <Button variant="link" label={`↑ ${openedTotal} opened`} onPress={onShowOpened} />
        <Button variant="link" label={`↓ ${resolvedTotal} resolved`} onPress={onShowResolved} />
      </Row>
      <Row
        role="img"
        accessible
        aria-label={`Daily chart: ${openedTotal} tickets opened and ${resolvedTotal} resolved, at most ${maxCount} in a day`}
      >
        <View style={styles.axis}>
          {[maxCount, 0, maxCount].map((count, index) => (
            <AppText key={index} variant="caption" tone="textQuiet">
              {count}
            </AppText>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={2 * HALF_HEIGHT}>
            <Line x1="0" x2="100%" y1={HALF_HEIGHT} y2={HALF_HEIGHT} stroke={colors.border} />
            {days.map(renderDay)}
          </Svg>
        </View>
      </Row>
      <Row style={styles.spread}>
        <AppText variant="caption" tone="textQuiet">
          {formatCalendarDate(days[0].date)}
        </AppText>
        <AppText variant="caption" tone="textQuiet">
          Today
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  axis: { height: 2 * HALF_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
});
