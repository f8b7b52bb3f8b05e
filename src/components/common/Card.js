import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** `tone` colours the border. With `onPress`, the whole card is a button. */
export const Card = ({ tone, gap = 'sm', style, ...containerProps }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { gap: SPACE[gap] }, tone && { borderColor: colors[tone] }, style]}
      {...containerProps}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      padding: SPACE.md,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
