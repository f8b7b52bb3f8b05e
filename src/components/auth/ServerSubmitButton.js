import { Button, ErrorText } from '../common';

/** Runs `action`, from `useAction`, and becomes Retry when the server could not be reached. */
export const ServerSubmitButton = ({ label, action }) => (
  <>
    <ErrorText>{action.errorMessage}</ErrorText>
    <Button label={action.isUnreachable ? 'Retry' : label} disabled={action.isRunning} onPress={action.run} />
  </>
);
