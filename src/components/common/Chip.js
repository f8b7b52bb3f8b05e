import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppIcon, AppText } from './AppText';
import { Touchable } from './Touchable';

export const Chip = ({ label, icon, isSelected = false, role = 'radio', ...touchableProps }) => {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'onPrimary' : 'text';
  const shownIcon = icon ?? (isSelected && Check);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {shownIcon && <AppIcon icon={shownIcon} tone={tone} size={16} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
};

/** A row of chips that scrolls sideways to the edges of the page. */
export const ChipScroller = (scrollViewProps) => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...scrollViewProps}
    />
  );
};

/** One choice among `options`, each `{ value, label }`. */
export const FilterChips = ({ label = 'Filter', options, value, onChange }) => (
  <ChipScroller role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipScroller>
);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs,
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
    scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  });
