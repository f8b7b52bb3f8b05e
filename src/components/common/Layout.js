import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useTheme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

export const Stack = ({ gap = 'md', isFlexible, style, ...viewProps }) => (
  <View style={[{ gap: SPACE[gap] ?? 0 }, isFlexible && styles.flexible, style]} {...viewProps} />
);

export const Row = ({ gap = 'sm', isWrapping, style, ...stackProps }) => (
  <Stack gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...stackProps} />
);

/** Two columns on a wide screen, and one on a phone. */
export const Columns = ({ start, end }) => {
  const isWide = useIsWide();
  return (
    <Stack gap="lg" style={isWide && styles.columns}>
      <Stack gap="lg" isFlexible={isWide}>
        {start}
      </Stack>
      <Stack gap="lg" isFlexible={isWide}>
        {end}
      </Stack>
    </Stack>
  );
};

export const Section = ({ title, action, children }) => (
  <Stack gap="sm">
    <Row>
      <AppText variant="heading" role="heading" aria-level={2} style={styles.flexible}>
        {title}
      </AppText>
      {action}
    </Row>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
});
