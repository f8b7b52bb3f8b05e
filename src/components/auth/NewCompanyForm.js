import { newOrganizationSchema } from '@mendward/domain';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { FormField } from '../common';
import { ServerSubmitButton } from './ServerSubmitButton';

export const NewCompanyForm = () => {
  const { form, submit } = useSchemaForm({
    schema: newOrganizationSchema,
    defaultValues: { name: '', displayName: '', timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone },
    onSubmit: useServices().account.createOrganization,
  });

  return (
    <>
      <FormField form={form} name="name" label="Company name" kind="name" autoFocus />
      <FormField form={form} name="displayName" label="Your name" kind="name" autoComplete="name" />
      <ServerSubmitButton label="Create company" action={useAction(submit)} />
    </>
  );
};
