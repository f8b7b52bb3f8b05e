import { commentOnTicket } from '@mendward/domain';
import Send from 'lucide-react-native/icons/send';
import { useCommandForm } from '../../hooks/useCommandForm';
import { Button, FormField, Stack } from '../common';

export const CommentForm = ({ ticketId }) => {
  const defaultValues = { ticketId, text: '' };
  const { form, submit } = useCommandForm({
    definition: commentOnTicket,
    draftKey: `comment:${ticketId}`,
    defaultValues,
    onSent: () => form.reset(defaultValues, { keepDefaultValues: true }),
  });

  return (
    <Stack gap="sm">
      <FormField form={form} name="text" label="Add a comment" multiline />
      <Button variant="secondary" icon={Send} label="Send comment" onPress={submit} />
    </Stack>
  );
};
