import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';

/** `fraction` runs from 0 to 1. */
export const ProgressBar = ({ label, fraction }) => {
  const styles = useStyles(createStyles);
  const percentage = Math.floor(100 * fraction);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
    fill: { height: '100%', backgroundColor: colors.primary },
  });
