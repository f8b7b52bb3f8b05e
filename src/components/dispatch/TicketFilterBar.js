import X from 'lucide-react-native/icons/x';
import { Chip, ChipScroller } from '../common';
import { DateFilter, HospitalFilter, StatusFilter, TechnicianFilter } from './TicketFilters';

const FILTERS = [
  { Control: StatusFilter, choiceNames: ['status'] },
  { Control: HospitalFilter, choiceNames: ['hospitalId'] },
  { Control: TechnicianFilter, choiceNames: ['technicianId'] },
  { Control: DateFilter, choiceNames: ['from', 'to'] },
];

/** Edits the choices that `getTicketFilters` takes. Filters in use come first, so that a phone shows them. */
export const TicketFilterBar = ({ choices, onChange, onClear }) => {
  const activeFilters = FILTERS.filter(({ choiceNames }) => choiceNames.some((name) => choices[name]));
  const otherFilters = FILTERS.filter((filter) => !activeFilters.includes(filter));

  return (
    <ChipScroller key={activeFilters.length}>
      {activeFilters.length > 0 && (
        <Chip role="button" icon={X} label="Clear" aria-label="Clear filters" onPress={onClear} />
      )}
      {[...activeFilters, ...otherFilters].map(({ Control, choiceNames }) => (
        <Control key={choiceNames[0]} choices={choices} onChange={onChange} />
      ))}
    </ChipScroller>
  );
};
