import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A few counted views of one list, all in sight at once. `options` are `{ value, label, count }`. */
export const SegmentedTabs = ({ label, options, value, onChange }) => {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${option.label} · ${option.count}`}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
            <AppText variant="badge" tone={isSelected ? 'onPrimary' : 'textQuiet'}>
              {option.count}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACE.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACE.xs,
      borderRadius: RADIUS.control - SPACE.xs,
    },
    selected: { backgroundColor: colors.primary },
  });
