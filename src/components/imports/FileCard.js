import { formatCount, HEADER_SEARCH_ROW_COUNT, splitAtHeader } from '@mendward/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { Button, ChoiceField, PickerSheet, Row, RowCard } from '../common';
import { formatNameList } from './importPresenter';

const HEADER_PRESENTER = {
  // The picker sorts by this text, so the index is padded to keep the rows in file order.
  getSearchFields: ({ id, cells }) => [id.padStart(2, '0'), ...cells],
  getCardProps: ({ line, cells }) => ({ title: `Line ${line}`, detail: formatNameList(cells.filter(Boolean)) }),
};

// The last row cannot be the header, because no row would be left to import.
const listHeaderCandidates = ({ fileRows }) =>
  fileRows
    .slice(0, Math.min(HEADER_SEARCH_ROW_COUNT, fileRows.length - 1))
    .map((row, index) => ({ ...row, id: String(index) }));

/** The chosen file, with controls to change the file, its sheet and its header row. */
export const FileCard = ({ file, table, onSelectTable, onClearFile }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const headerText = table.header.line > 0 ? `header on line ${table.header.line}` : 'no header';
  const selectHeader = (headerIndex) => onSelectTable(splitAtHeader(table, headerIndex));

  return (
    <RowCard
      icon={FileSpreadsheet}
      title={file.name}
      detail={`${formatCount(table.rows.length, 'row')}, ${headerText}`}
    >
      {file.tables.length > 1 && (
        <ChoiceField
          label="Sheet"
          options={file.tables.map(({ name }) => ({ value: name, label: name }))}
          value={table.name}
          onChange={(sheetName) => onSelectTable(file.tables.find(({ name }) => name === sheetName))}
        />
      )}
      <Row isWrapping>
        <Button variant="link" label="Change file" onPress={onClearFile} isFlexible />
        <Button variant="link" label="Change header" onPress={() => setIsPickerOpen(true)} isFlexible />
      </Row>
      {isPickerOpen && (
        <PickerSheet
          title="Which line names the columns?"
          source={{ rows: listHeaderCandidates(table) }}
          presenter={HEADER_PRESENTER}
          action={{ label: 'This file has no header', onPress: () => selectHeader(-1) }}
          onSelect={({ id }) => selectHeader(Number(id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </RowCard>
  );
};
