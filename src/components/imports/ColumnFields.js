import { getColumnSample, IMPORT_FIELDS } from '@mendward/domain';
import { useMemo, useState } from 'react';
import { AppText, Button, SelectField, Stack } from '../common';
import { formatNameList } from './importPresenter';

const MAX_SAMPLE_LENGTH = 60;

const COLUMN_PRESENTER = {
  getSearchFields: ({ title, sample }) => [title, sample],
  getCardProps: ({ title, sample }) => ({ title, detail: sample && `e.g. ${sample}` }),
};

const listColumns = (table) =>
  table.header.cells.map((header, index) => ({
    id: String(index),
    title: header.trim() || `Column ${index + 1}`,
    sample: getColumnSample(table, index).slice(0, MAX_SAMPLE_LENGTH),
  }));

/** A column picker per field. Optional fields with no column are hidden until the user asks for them. */
export const ColumnFields = ({ kind, table, mapping, missingFields, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = useMemo(() => listColumns(table), [table]);
  const hiddenFields = IMPORT_FIELDS[kind].filter(
    ({ name, isRequired }) => !isExpanded && !isRequired && mapping[name] === undefined,
  );
  const unusedTitles = columns
    .filter((column, index) => !Object.values(mapping).includes(index))
    .map(({ title }) => title);

  // A column holds one field, so assigning it removes it from its previous field.
  const assignColumn = (fieldName, columnIndex) => {
    const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
    onChange({ ...Object.fromEntries(otherEntries), [fieldName]: columnIndex });
  };

  return (
    <Stack>
      {IMPORT_FIELDS[kind]
        .filter((field) => !hiddenFields.includes(field))
        .map((field) => (
          <SelectField
            key={field.name}
            label={field.label}
            placeholder="Not in this file"
            error={missingFields.includes(field) ? 'Choose the column that holds this.' : undefined}
            source={{ rows: columns }}
            presenter={COLUMN_PRESENTER}
            action={{ label: 'Not in this file', onPress: () => assignColumn(field.name, undefined) }}
            value={mapping[field.name]?.toString()}
            onChange={(columnId) => assignColumn(field.name, Number(columnId))}
          />
        ))}
      {unusedTitles.length > 0 && (
        <AppText variant="detail" tone="textSecondary">
          Not imported: {formatNameList(unusedTitles)}
        </AppText>
      )}
      {hiddenFields.length > 0 && (
        <Button variant="secondary" label="Match more columns" onPress={() => setIsExpanded(true)} />
      )}
    </Stack>
  );
};
