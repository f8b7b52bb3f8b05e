import { requestCodeSchema } from '@mendward/domain';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { FormField } from '../common';
import { ServerSubmitButton } from './ServerSubmitButton';

export const EmailForm = ({ initialEmail, onCodeSent }) => {
  const { account } = useServices();
  const { form, submit } = useSchemaForm({
    schema: requestCodeSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await account.requestCode(email);
      onCodeSent(email);
    },
  });
  const action = useAction(submit);

  return (
    <>
      <FormField
        form={form}
        name="email"
        label="Work e-mail"
        error={null}
        kind="email"
        autoComplete="email"
        placeholder="name@hospital.org"
        onSubmitEditing={action.run}
      />
      <ServerSubmitButton label="E-mail me a code" action={action} />
    </>
  );
};
