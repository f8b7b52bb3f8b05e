import { CODE_LENGTH, verifyCodeSchema } from '@mendward/domain';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, FormField, Row } from '../common';
import { ServerSubmitButton } from './ServerSubmitButton';

export const CodeForm = ({ email, onChangeEmail }) => {
  const { account } = useServices();
  const [wasResent, setWasResent] = useState(false);
  const { form, submit } = useSchemaForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: ({ code }) => account.verifyCode(email, code),
  });
  const action = useAction(submit);

  const resendCode = async () => {
    await account.requestCode(email);
    setWasResent(true);
  };

  return (
    <>
      <FormField
        form={form}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        error={null}
        kind="integer"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={action.run}
      />
      <ServerSubmitButton label="Sign in" action={action} />
      {wasResent && (
        <AppText variant="detail" tone="good" role="status">
          A new code is on its way.
        </AppText>
      )}
      <Row isWrapping>
        <Button variant="link" label="Send a new code" isFlexible onPress={resendCode} />
        <Button variant="link" label="Change address" isFlexible onPress={onChangeEmail} />
      </Row>
    </>
  );
};
