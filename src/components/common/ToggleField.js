import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { AppIcon, AppText } from './AppText';
import { useControlStyles } from './FieldFrame';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

export const CheckMark = ({ isChecked }) => (
  <AppIcon icon={isChecked ? SquareCheck : Square} tone={isChecked ? 'primary' : 'textQuiet'} size={26} />
);

export const ToggleField = ({ label, hint, value, onChange }) => {
  const controlStyles = useControlStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={[controlStyles.box, controlStyles.row]}
    >
      <Stack gap="none" isFlexible>
        <AppText>{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="detail" tone="textQuiet">
            {hint}
          </AppText>
        )}
      </Stack>
      <CheckMark isChecked={value} />
    </Touchable>
  );
};
