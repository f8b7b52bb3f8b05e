import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useControlStyles } from './FieldFrame';

export const DateInput = ({ label, mode, value, onChange, isInvalid }) => {
  const controlStyles = useControlStyles();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  return (
    <View style={[controlStyles.box, isInvalid && controlStyles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          ...controlStyles.text,
          colorScheme,
          width: '100%',
          flex: 1,
          padding: 0,
          border: 'none',
          background: 'none',
        }}
      />
    </View>
  );
};
