import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useSendCommand } from '../../hooks/useSession';
import { ConfirmButton } from './ConfirmButton';

/** Confirms, sends the delete command `definition` for the row `id`, and leaves the row's screen. */
export const DeleteButton = ({ definition, id, ...confirmProps }) => {
  const navigation = useNavigation();
  const send = useSendCommand();
  const deleteRow = async () => {
    await send(definition, { id });
    navigation.goBack();
  };
  return (
    <ConfirmButton
      icon={Trash}
      label={definition.label}
      title={`${definition.label}?`}
      confirmLabel="Yes, delete it"
      onConfirm={deleteRow}
      {...confirmProps}
    />
  );
};
