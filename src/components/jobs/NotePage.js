import { useNavigation } from '@react-navigation/native';
import { useCommandForm } from '../../hooks/useCommandForm';
import { Button, FormField, Page } from '../common';

/** A form for a command whose only input is the text field `name`. `ids` is the rest of its payload. */
export const NotePage = ({ definition, ids, name, submitLabel, ...fieldProps }) => {
  const navigation = useNavigation();
  const { form, submit } = useCommandForm({
    definition,
    draftKey: [definition.type, ...Object.values(ids)].join(':'),
    defaultValues: { ...ids, [name]: '' },
    onSent: () => navigation.goBack(),
  });

  return (
    <Page title={definition.label} footer={<Button label={submitLabel} onPress={submit} />}>
      <FormField form={form} name={name} multiline {...fieldProps} />
    </Page>
  );
};
