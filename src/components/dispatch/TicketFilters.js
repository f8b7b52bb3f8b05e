import { TICKET_STATUS_LABELS } from '@mendward/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useRows } from '../../hooks/useRows';
import { formatCalendarDate } from '../../utils/format';
import { Button, Chip, ChoiceField, DateField, PickerSheet, Sheet, SheetButton, toOptions } from '../common';
import { HOSPITAL_PRESENTER } from '../hospitals/hospitalPresenter';

// Each filter takes the `choices` of `getTicketFilters`, and passes those that it changes to `onChange`.

const STATUS_LABELS = { unfinished: 'Not finished', ...TICKET_STATUS_LABELS };
const STATUS_OPTIONS = [{ value: undefined, label: 'Any status' }, ...toOptions(STATUS_LABELS)];
const DATE_LABELS = { reported: 'Reported', resolved: 'Resolved' };
const MEMBER_PRESENTER = {
  getSearchFields: (member) => [member.displayName],
  getCardProps: (member) => ({ title: member.displayName }),
};

const FilterChip = (chipProps) => <SheetButton control={Chip} role="button" icon={ChevronDown} {...chipProps} />;

const PickerFilter = ({ title, source, presenter, value, onChange }) => {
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

export const StatusFilter = ({ choices: { status }, onChange }) => {
  const renderSheet = (onClose) => {
    const selectStatus = (value) => {
      onClose();
      onChange({ status: value });
    };
    return (
      <Sheet title="Status" onClose={onClose}>
        <ChoiceField label="Show tickets that are" options={STATUS_OPTIONS} value={status} onChange={selectStatus} />
      </Sheet>
    );
  };
  return (
    <FilterChip label={STATUS_LABELS[status] ?? 'Status'} isSelected={Boolean(status)} renderSheet={renderSheet} />
  );
};

export const HospitalFilter = ({ choices, onChange }) => (
  <PickerFilter
    title="Hospital"
    source={useRows('hospitals')}
    presenter={HOSPITAL_PRESENTER}
    value={choices.hospitalId}
    onChange={(hospitalId) => onChange({ hospitalId })}
  />
);

export const TechnicianFilter = ({ choices, onChange }) => {
  const members = useRows('memberships');
  return (
    <PickerFilter
      title="Technician"
      source={{ ...members, rows: members.rows.filter((member) => member.role === 'technician') }}
      presenter={MEMBER_PRESENTER}
      value={choices.technicianId}
      onChange={(technicianId) => onChange({ technicianId })}
    />
  );
};

const DateRangeSheet = ({ initialRange, onChange, onClose }) => {
  const [range, setRange] = useState(initialRange);
  const bindField = (name) => ({
    value: range[name],
    onChange: (value) => setRange({ ...range, [name]: value ?? undefined }),
  });
  const isReversed = range.from > range.to;
  const applyRange = () => {
    onClose();
    onChange(range);
  };

  return (
    <Sheet title="Dates" onClose={onClose}>
      <ChoiceField label="Day that the ticket was" options={toOptions(DATE_LABELS)} {...bindField('dateOf')} />
      <DateField label="From" isOptional {...bindField('from')} />
      <DateField
        label="To"
        isOptional
        error={isReversed && 'The end cannot be before the start.'}
        {...bindField('to')}
      />
      <Button label="Show tickets" disabled={isReversed} onPress={applyRange} />
    </Sheet>
  );
};

export const DateFilter = ({ choices: { dateOf = 'reported', from, to }, onChange }) => {
  const rangeText = [from && `from ${formatCalendarDate(from)}`, to && `to ${formatCalendarDate(to)}`]
    .filter(Boolean)
    .join(' ');
  return (
    <FilterChip
      label={rangeText ? `${DATE_LABELS[dateOf]} ${rangeText}` : 'Dates'}
      isSelected={rangeText !== ''}
      renderSheet={(onClose) => (
        <DateRangeSheet initialRange={{ dateOf, from, to }} onChange={onChange} onClose={onClose} />
      )}
    />
  );
};
