import { Pressable, StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE } from '../../theme/tokens';

/** A pressable of at least the minimum target size that shows when it is hovered or pressed. */
export const Touchable = ({ style, disabled, ...pressableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ hovered, pressed }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const createStyles = ({ isDark }) =>
  StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
    hovered: { filter: `brightness(${isDark ? 1.08 : 0.96})` },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
  });
