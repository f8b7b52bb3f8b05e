import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/tokens';
import { AppIcon, AppText, ErrorText } from './AppText';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onPrimary',
  destructive: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'primary',
};

/** `onPress` may be async: the button ignores further taps until it settles, and shows its failure. */
export const Button = ({ label, icon, variant = 'primary', onPress, isFlexible, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { run, isRunning, errorMessage } = useAction(onPress);
  const tone = LABEL_TONES[variant];

  const handlePress = () => {
    if (variant === 'primary') impactAsync(ImpactFeedbackStyle.Light);
    run();
  };

  return (
    <Stack gap="sm" style={isFlexible && styles.flexible}>
      <ErrorText>{errorMessage}</ErrorText>
      <Touchable
        onPress={handlePress}
        aria-busy={isRunning}
        style={[styles.button, styles[variant]]}
        {...touchableProps}
      >
        {isRunning ? (
          <ActivityIndicator color={colors[tone]} aria-hidden />
        ) : (
          icon && <AppIcon icon={icon} tone={tone} />
        )}
        <AppText variant={variant === 'link' ? 'label' : 'heading'} tone={tone} isCentered>
          {label}
        </AppText>
      </Touchable>
    </Stack>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    flexible: { flexGrow: 1 },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.control,
    },
    primary: { backgroundColor: colors.primary },
    destructive: { backgroundColor: colors.danger },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    link: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.sm },
  });
