import { dateSchema, shiftDate } from '@mendward/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatCalendarDate } from '../../utils/format';
import { Button, Chip, DateField, FormField, IconButton, Row, Sheet, SheetButton, Stack } from '../common';

export const DAYS_PER_WEEK = 7;

const DateSheet = ({ initialDate, onSelect, onClose }) => {
  const { form, submit } = useSchemaForm({
    schema: dateSchema,
    defaultValues: { date: initialDate },
    toInput: ({ date }) => date,
    onSubmit: (date) => {
      onSelect(date);
      onClose();
    },
  });
  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <FormField form={form} name="date" control={DateField} label="Date" />
      <Button label="Show that week" onPress={submit} />
    </Sheet>
  );
};

/** Steps from the week that starts on `firstDate`, or jumps. `onChange` gets any date in the chosen week. */
export const WeekPicker = ({ firstDate, onChange }) => (
  <Row>
    <IconButton
      icon={ChevronLeft}
      label="Previous week"
      onPress={() => onChange(shiftDate(firstDate, -DAYS_PER_WEEK))}
    />
    <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
      <SheetButton
        control={Chip}
        role="button"
        label={`Week of ${formatCalendarDate(firstDate)}`}
        renderSheet={(onClose) => <DateSheet initialDate={firstDate} onSelect={onChange} onClose={onClose} />}
      />
    </Stack>
    <IconButton icon={ChevronRight} label="Next week" onPress={() => onChange(shiftDate(firstDate, DAYS_PER_WEEK))} />
  </Row>
);
