import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { CONTROL_HEIGHT, RADIUS, SPACE, TYPOGRAPHY } from '../../theme/tokens';
import { AppText, ErrorText } from './AppText';
import { Stack } from './Layout';

/** The label above a control, and its hint or error below. */
export const FieldFrame = ({ label, hint, error, children }) => (
  <Stack gap="sm">
    <AppText variant="label">{label}</AppText>
    {children}
    <ErrorText>{error}</ErrorText>
    {Boolean(hint) && !error && (
      <AppText variant="detail" tone="textQuiet">
        {hint}
      </AppText>
    )}
  </Stack>
);

/** Returns the styles that text inputs and pickers share: `box`, `invalid`, `text` and `row`. */
export const useControlStyles = () => useStyles(createStyles);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACE.md,
      paddingVertical: 12,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
    text: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: TYPOGRAPHY.body.fontSize, color: colors.text },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  });
