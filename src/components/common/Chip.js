import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide, useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppIcon, AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const SELECTED_CHIP_OFFSET = 120;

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

/** A row of chips that scrolls sideways to the edges of the page. On a wide screen, where a mouse cannot, it wraps. */
export const ChipScroller = ({ ref, ...viewProps }) => {
  const styles = useStyles(createStyles);
  if (useIsWide()) return <Row isWrapping {...viewProps} />;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...viewProps}
    />
  );
};

/** One choice among `options`, each `{ value, label }`. The selected chip scrolls into view. */
export const FilterChips = ({ label = 'Filter', options, value, onChange }) => {
  const scrollRef = useRef(null);
  // Selection adds a check mark, so it always causes a layout event.
  const handleLayout = (option, { x }) =>
    option.value === value && scrollRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_CHIP_OFFSET) });

  return (
    <ChipScroller ref={scrollRef} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => handleLayout(option, nativeEvent.layout)}
        />
      ))}
    </ChipScroller>
  );
};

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
