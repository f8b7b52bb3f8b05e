import Plus from 'lucide-react-native/icons/plus';
import { useIsWide } from '../../hooks/useTheme';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** The header action that adds a row to a list. It shows its `label` where there is room. */
export const AddButton = (buttonProps) => {
  const Control = useIsWide() ? Button : IconButton;
  return <Control icon={Plus} {...buttonProps} />;
};
