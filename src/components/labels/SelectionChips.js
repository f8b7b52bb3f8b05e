import { MAX_LABEL_COUNT } from '@mendward/domain';
import { Chip, ChipScroller } from '../common';

const createRanges = (machineCount) =>
  Array.from({ length: Math.ceil(machineCount / MAX_LABEL_COUNT) }, (_, index) => ({
    start: index * MAX_LABEL_COUNT,
    end: Math.min((index + 1) * MAX_LABEL_COUNT, machineCount),
  }));

/** Calls `onSelect` with all of `machines`, with one printable range of a longer list, or with none. */
export const SelectionChips = ({ machines, onSelect }) => {
  const ranges = createRanges(machines.length);
  return (
    <ChipScroller>
      <Chip role="button" label="Select none" onPress={() => onSelect([])} />
      {ranges.map(({ start, end }) => (
        <Chip
          key={start}
          role="button"
          label={ranges.length === 1 ? `Select all ${end}` : `Select ${start + 1}–${end}`}
          onPress={() => onSelect(machines.slice(start, end))}
        />
      ))}
    </ChipScroller>
  );
};
