import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText, Stack } from '../common';

export const ImportProgress = ({ sentCount, writeCount, isRunning }) => {
  const styles = useStyles(createStyles);
  const percentage = Math.floor((100 * sentCount) / writeCount);
  return (
    <Stack gap="sm">
      <View
        role="progressbar"
        accessible
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="detail" tone="textSecondary" isCentered>
        {sentCount.toLocaleString('en-US')} of {writeCount.toLocaleString('en-US')} saved.
        {isRunning && ' Keep this screen open.'}
      </AppText>
    </Stack>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
    fill: { height: '100%', backgroundColor: colors.primary },
  });
