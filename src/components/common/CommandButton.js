import { useSendCommand } from '../../hooks/useSession';
import { Button } from './Button';

/** A button that sends one command. */
export const CommandButton = ({ definition, payload, ...buttonProps }) => {
  const send = useSendCommand();
  return <Button onPress={() => send(definition, payload)} {...buttonProps} />;
};
