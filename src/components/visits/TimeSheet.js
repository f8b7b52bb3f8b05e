import { timestampSchema } from '@mendward/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toDateAndTime, toTimestamp } from '../../utils/localTime';
import { Button, DateTimeField, FormField, Sheet } from '../common';

/** Asks for a visit's start, and passes it to `onSelect`. */
export const TimeSheet = ({ title, initialTime, onSelect, onClose }) => {
  const { form, submit } = useSchemaForm({
    schema: timestampSchema,
    defaultValues: { start: toDateAndTime(initialTime) },
    toInput: ({ start }) => toTimestamp(start),
    onSubmit: async (timestamp) => {
      await onSelect(timestamp);
      onClose();
    },
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <FormField form={form} name="start" control={DateTimeField} label="Visit" />
      <Button label="Save" onPress={submit} />
    </Sheet>
  );
};
