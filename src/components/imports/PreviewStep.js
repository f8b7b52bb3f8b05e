import { formatCount } from '@mendward/domain';
import { useMemo, useState } from 'react';
import { useImportUpload } from '../../hooks/useImportUpload';
import { Button, FilterChips, LiveList, Notice, Page, Stack } from '../common';
import { ImportEntryCard } from './ImportEntryCard';
import { describeReferenceWrites, formatRowCount } from './importPresenter';
import { PreviewFooter } from './PreviewFooter';

// The list opens on the first filter that has rows, so what needs attention comes first.
const FILTERS = [
  { value: 'skip', label: 'Skipped' },
  { value: 'warning', label: 'To check' },
  { value: 'change', label: 'Changed' },
  { value: 'add', label: 'New' },
  { value: 'unchanged', label: 'Up to date' },
];

const groupEntries = (entries) => {
  const groups = Object.fromEntries(FILTERS.map(({ value }) => [value, []]));
  for (const entry of entries) {
    const row = { id: String(entry.line), entry };
    groups[entry.action].push(row);
    if (entry.action !== 'skip' && entry.warnings.length > 0) groups.warning.push(row);
  }
  return groups;
};

const getSummary = (kind, { add, change, skip, unchanged }, referenceWrites, isApplied) => {
  const savedCounts = [
    add.length > 0 && `${formatRowCount(kind, add.length)} ${isApplied ? 'added' : 'to add'}`,
    change.length > 0 && `${formatRowCount(kind, change.length)} ${isApplied ? 'changed' : 'to change'}`,
  ].filter(Boolean);
  const details = [
    ...describeReferenceWrites(referenceWrites),
    unchanged.length > 0 && `${formatRowCount(kind, unchanged.length)} already up to date.`,
    skip.length > 0 && `${formatCount(skip.length, 'row')} skipped. You can correct the file and import it again.`,
  ].filter(Boolean);
  return {
    tone: isApplied ? 'good' : 'primary',
    title: savedCounts.join(', ') || 'Nothing to add or change',
    message: details.join('\n'),
  };
};

/** Lists what `plan` will do, sends it, and then lists what it did. */
export const PreviewStep = ({ kind, fileName, plan, onEditColumns }) => {
  const upload = useImportUpload(plan);
  const [selectedFilter, setSelectedFilter] = useState(null);
  const isApplied = Boolean(upload.appliedPlan);
  const { entries, referenceWrites } = upload.appliedPlan ?? plan;
  const groups = useMemo(() => groupEntries(entries), [entries]);

  const filters = FILTERS.filter(({ value }) => groups[value].length > 0).map(({ value, label }) => ({
    value,
    label: `${label} · ${groups[value].length.toLocaleString('en-US')}`,
  }));
  const filter = filters.find(({ value }) => value === selectedFilter) ?? filters[0];
  const startLabel = `Import ${formatRowCount(kind, groups.add.length + groups.change.length)}`;

  const header = (
    <Stack gap="xs">
      <Notice {...getSummary(kind, groups, referenceWrites, isApplied)} />
      {!upload.isRunning && upload.sentCount === 0 && (
        <Button variant="link" label="Change the columns or file" onPress={onEditColumns} />
      )}
    </Stack>
  );

  return (
    <Page
      eyebrow={fileName}
      title={isApplied ? 'Import finished' : 'Preview'}
      toolbar={<FilterChips options={filters} value={filter.value} onChange={setSelectedFilter} />}
      footer={<PreviewFooter upload={upload} startLabel={startLabel} />}
      isList
    >
      <LiveList
        key={`${filter.value}/${isApplied}`}
        source={{ rows: groups[filter.value] }}
        header={header}
        renderRow={({ entry }) => <ImportEntryCard kind={kind} entry={entry} />}
      />
    </Page>
  );
};
