import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame, useControlStyles } from './FieldFrame';

const KEYBOARD_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
};

/** `kind` chooses the keyboard: text, name, email, phone, integer or code. */
export const TextField = ({ label, hint, error, kind = 'text', onChange, ...inputProps }) => {
  const controlStyles = useControlStyles();
  const { colors, isDark } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        placeholderTextColor={colors.textQuiet}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          controlStyles.box,
          controlStyles.text,
          inputProps.multiline && styles.multiline,
          error && controlStyles.invalid,
        ]}
        {...KEYBOARD_PROPS[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // A phone's input grows with its text by default.
  multiline: { minHeight: 88, textAlignVertical: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
