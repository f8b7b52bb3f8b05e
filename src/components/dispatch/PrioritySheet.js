import { changePriority, getSlaDueAt } from '@mendward/domain';
import { useCommandForm, useFieldValue } from '../../hooks/useCommandForm';
import { formatDateTime } from '../../utils/format';
import { Button, FormField, Sheet } from '../common';
import { PriorityField } from '../tickets/PriorityField';

export const PrioritySheet = ({ ticket, onClose }) => {
  const { form, submit } = useCommandForm({
    definition: changePriority,
    defaultValues: { ticketId: ticket.id, priority: ticket.priority },
    onSent: onClose,
  });
  const dueAt = getSlaDueAt(useFieldValue(form, 'priority'), ticket.createdAt);

  return (
    <Sheet title="Correct the priority" onClose={onClose}>
      <FormField
        form={form}
        name="priority"
        control={PriorityField}
        hint={`The fix will be due by ${formatDateTime(dueAt)}.`}
      />
      <Button label="Save priority" onPress={submit} />
    </Sheet>
  );
};
