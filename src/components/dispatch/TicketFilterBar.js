import { TICKET_STATUS_LABELS } from '@mendward/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRows } from '../../hooks/useRows';
import { formatCalendarDate } from '../../utils/format';
import {
  Button,
  Chip,
  ChipScroller,
  ChoiceField,
  DateField,
  PickerSheet,
  Sheet,
  SheetButton,
  toOptions,
} from '../common';
import { HOSPITAL_PRESENTER } from '../hospitals/hospitalPresenter';

const STATUSES = {
  rows: Object.entries({ unfinished: 'Not finished', ...TICKET_STATUS_LABELS }).map(([id, displayName]) => ({
    id,
    displayName,
  })),
};
const NAME_PRESENTER = {
  getSearchFields: (row) => [row.displayName],
  getCardProps: (row) => ({ title: row.displayName }),
};
const DATE_LABELS = { reported: 'Reported', resolved: 'Resolved' };

const FilterChip = (chipProps) => <SheetButton control={Chip} role="button" icon={ChevronDown} {...chipProps} />;

const PickerFilter = ({ title, source, presenter = NAME_PRESENTER, value, onChange }) => {
  const selectedRow = source.rows.find((row) => row.id === value);
  const clearAction = { label: `Any ${title.toLowerCase()}`, onPress: () => onChange(undefined) };
  return (
    <FilterChip
      label={selectedRow ? presenter.getCardProps(selectedRow).title : title}
      isSelected={Boolean(value)}
      renderSheet={(onClose) => (
        <PickerSheet
          title={title}
          source={source}
          presenter={presenter}
          action={clearAction}
          onSelect={(row) => onChange(row.id)}
          onClose={onClose}
        />
      )}
    />
  );
};

const DateFilter = ({ dateOf = 'reported', from, to, onChange }) => {
  const rangeText = [from && `from ${formatCalendarDate(from)}`, to && `to ${formatCalendarDate(to)}`]
    .filter(Boolean)
    .join(' ');
  const renderSheet = (onClose) => (
    <Sheet title="Dates" onClose={onClose}>
      <ChoiceField
        label="Day that the ticket was"
        options={toOptions(DATE_LABELS)}
        value={dateOf}
        onChange={(value) => onChange({ dateOf: value })}
      />
      <DateField label="From" isOptional value={from} onChange={(date) => onChange({ from: date ?? undefined })} />
      <DateField label="To" isOptional value={to} onChange={(date) => onChange({ to: date ?? undefined })} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
  return (
    <FilterChip
      label={rangeText ? `${DATE_LABELS[dateOf]} ${rangeText}` : 'Dates'}
      isSelected={rangeText !== ''}
      renderSheet={renderSheet}
    />
  );
};

/** Edits the choices that `getTicketFilters` takes. `onChange` receives only those that changed. */
export const TicketFilterBar = ({ choices, onChange }) => {
  const hospitals = useRows('hospitals');
  const members = useRows('memberships');
  const technicians = { ...members, rows: members.rows.filter((member) => member.role === 'technician') };

  return (
    <ChipScroller>
      <PickerFilter
        title="Status"
        source={STATUSES}
        value={choices.status}
        onChange={(status) => onChange({ status })}
      />
      <PickerFilter
        title="Hospital"
        source={hospitals}
        presenter={HOSPITAL_PRESENTER}
        value={choices.hospitalId}
        onChange={(hospitalId) => onChange({ hospitalId })}
      />
      <PickerFilter
        title="Technician"
        source={technicians}
        value={choices.technicianId}
        onChange={(technicianId) => onChange({ technicianId })}
      />
      <DateFilter {...choices} onChange={onChange} />
    </ChipScroller>
  );
};
