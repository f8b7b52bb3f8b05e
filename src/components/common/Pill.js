import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppIcon, AppText } from './AppText';
import { Row } from './Layout';

export const Pill = ({ label, icon, tone = 'textSecondary' }) => {
  const { tints, outlines } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tints[tone], borderColor: outlines[tone] }]}>
      {icon && <AppIcon icon={icon} tone={tone} size={13} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
};

/** Shows `pills`, a list of `Pill` props in which falsy entries are skipped. */
export const PillRow = ({ pills = [] }) =>
  pills.some(Boolean) && (
    <Row gap="xs" isWrapping>
      {pills.filter(Boolean).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Row>
  );

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
