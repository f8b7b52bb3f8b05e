import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ThemeOverrideContext, useStyles } from '../../hooks/useTheme';
import { FIXED_COLORS } from '../../theme/themes';
import { RADIUS, SPACE, TYPOGRAPHY } from '../../theme/tokens';
import { AppIcon, AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** The one figure that matters now. `chips` are `{ label, icon, tone, onPress }`. */
export const Hero = ({ eyebrow, value, label, onPress, chips }) => {
  const styles = useStyles(createStyles);
  return (
    <ThemeOverrideContext value="dark">
      <LinearGradient
        colors={FIXED_COLORS.heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.hero}
      >
        <Touchable onPress={onPress} aria-label={`${value} ${label}`}>
          <AppText variant="badge" tone="primary" numberOfLines={1} style={styles.eyebrow}>
            {eyebrow}
          </AppText>
          <Row style={styles.figure}>
            <AppText variant="figure" style={styles.value}>
              {value}
            </AppText>
            <AppText variant="title">{label}</AppText>
          </Row>
        </Touchable>
        <Row isWrapping>
          {chips.map((chip) => (
            <Touchable key={chip.label} onPress={chip.onPress} style={styles.chip}>
              <AppIcon icon={chip.icon} tone={chip.tone} size={16} />
              <AppText variant="label" tone="textSecondary">
                {chip.label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </LinearGradient>
    </ThemeOverrideContext>
  );
};

const createStyles = ({ colors, isDark }) =>
  StyleSheet.create({
    hero: {
      gap: SPACE.sm,
      padding: 20,
      borderRadius: RADIUS.card,
      borderWidth: isDark ? 1 : 0,
      borderColor: colors.border,
    },
    eyebrow: { minHeight: TYPOGRAPHY.badge.lineHeight, textTransform: 'uppercase', letterSpacing: 1 },
    figure: { alignItems: 'baseline' },
    value: { flexShrink: 0 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: RADIUS.control,
      backgroundColor: FIXED_COLORS.heroChip,
    },
  });
