import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/tokens';
import { AppIcon } from './AppText';
import { useControlStyles } from './FieldFrame';
import { SheetTextInput } from './SheetTextInput';
import { Touchable } from './Touchable';

export const SearchField = ({ label, value, onChange }) => {
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  return (
    <View style={styles.container}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textQuiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          controlStyles.box,
          controlStyles.text,
          styles.input,
          { borderColor: colors.border },
          value !== '' && styles.clearable,
        ]}
      />
      <View style={styles.icon}>
        <AppIcon icon={Search} tone="textQuiet" />
      </View>
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <AppIcon icon={X} tone="textQuiet" />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: MIN_TARGET_SIZE },
  clearable: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: SPACE.xs, alignItems: 'center', justifyContent: 'center' },
});
