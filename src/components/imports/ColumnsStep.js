import { formatCount, getMissingFields } from '@mendward/domain';
import { useDateOrderInference } from '../../hooks/useDateOrderInference';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useRowsById } from '../../hooks/useRows';
import { formatCalendarDate } from '../../utils/format';
import { AppText, ChoiceField, Notice, Page } from '../common';
import { HospitalField } from '../hospitals/HospitalField';
import { TaskButton } from '../tasks/TaskButton';
import { ColumnFields } from './ColumnFields';
import { FileCard } from './FileCard';

const DateOrderField = ({ ambiguousDate: { text, dayFirst, monthFirst }, isInferred, ...fieldProps }) => (
  <ChoiceField
    label={`Which date is ${text}?`}
    hint={isInferred ? 'Chosen from the other dates in this file.' : 'The file does not show which comes first.'}
    options={[
      { value: 'dayFirst', label: `${formatCalendarDate(dayFirst)} (day first)` },
      { value: 'monthFirst', label: `${formatCalendarDate(monthFirst)} (month first)` },
    ]}
    {...fieldProps}
  />
);

// A small file's dates are read within a frame, and the message must not flash.
const READING_MESSAGE_DELAY_MS = 200;

const getBlockingMessage = ({ missingFields, isReadingDates, isDateOrderMissing }) => {
  if (missingFields.length > 0) return `Still to match: ${missingFields.map(({ label }) => label).join(', ')}.`;
  if (isReadingDates) return 'Reading the dates…';
  return isDateOrderMissing ? 'Choose how the dates are written.' : null;
};

export const ColumnsStep = ({
  kind,
  file,
  selection,
  createPlanTask,
  onChange,
  onSelectTable,
  onClearFile,
  onPreview,
}) => {
  const { table, mapping, hospitalId } = selection;
  const inference = useDateOrderInference(kind, table, mapping);
  const isReadingDates = useDelayedFlag(!inference, READING_MESSAGE_DELAY_MS);
  const hospital = useRowsById('hospitals').get(hospitalId);

  const isSingleHospital = kind === 'machines' && mapping.hospital === undefined;
  const settings = {
    mapping,
    dateOrder: selection.dateOrder ?? inference?.dateOrder,
    fixedValues: isSingleHospital && hospital ? { hospital: hospital.name, hospitalId } : {},
  };
  const missingFields = getMissingFields(kind, settings);
  const isDateOrderMissing = inference?.ambiguousDate && !settings.dateOrder;
  const blockingMessage = getBlockingMessage({ missingFields, isReadingDates, isDateOrderMissing });

  const footer = (
    <>
      {blockingMessage && (
        <AppText variant="detail" tone="textSecondary" isCentered>
          {blockingMessage}
        </AppText>
      )}
      {/* The key cancels a running preview when its input changes. */}
      <TaskButton
        key={JSON.stringify([table.name, table.header.line, settings])}
        label="Preview"
        progressMessage={`Checking ${formatCount(table.rows.length, 'row')}…`}
        disabled={!inference || Boolean(blockingMessage)}
        createTask={() => createPlanTask(table, settings)}
        onComplete={onPreview}
      />
    </>
  );

  return (
    <Page eyebrow={`Import ${kind}`} title="Check the columns" footer={footer}>
      <FileCard file={file} table={table} onSelectTable={onSelectTable} onClearFile={onClearFile} />
      {file.warning && <Notice tone="warning" title="Check this file" message={file.warning} />}
      {inference?.ambiguousDate && (
        <DateOrderField
          ambiguousDate={inference.ambiguousDate}
          isInferred={Boolean(inference.dateOrder)}
          value={settings.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {isSingleHospital && (
        <HospitalField
          label="All these machines are at"
          hint="If the file names the hospitals, choose that column below instead."
          value={hospitalId}
          onChange={(id) => onChange({ hospitalId: id })}
        />
      )}
      <ColumnFields
        kind={kind}
        table={table}
        mapping={mapping}
        missingFields={missingFields}
        onChange={(newMapping) => onChange({ mapping: newMapping })}
      />
    </Page>
  );
};
