import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/tokens';

/** A pressable of at least the minimum target size that shows when it is pressed. */
export const Touchable = ({ style, disabled, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
