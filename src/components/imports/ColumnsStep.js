import { getMissingFields, inferTableDateOrder } from '@mendward/domain';
import { useMemo } from 'react';
import { useRowsById } from '../../hooks/useRows';
import { formatCalendarDate } from '../../utils/format';
import { AppText, Button, ChoiceField, Notice, Page } from '../common';
import { HospitalField } from '../hospitals/HospitalField';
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

const getBlockingMessage = (missingFields, isDateOrderMissing) => {
  if (missingFields.length > 0) return `Still to match: ${missingFields.map(({ label }) => label).join(', ')}.`;
  return isDateOrderMissing ? 'Choose how the dates are written.' : null;
};

export const ColumnsStep = ({ kind, file, selection, onChange, onSelectTable, onClearFile, onPreview }) => {
  const { table, mapping, hospitalId } = selection;
  const inference = useMemo(() => inferTableDateOrder(kind, table, mapping), [kind, table, mapping]);
  const hospital = useRowsById('hospitals').get(hospitalId);

  const isSingleHospital = kind === 'machines' && mapping.hospital === undefined;
  const settings = {
    mapping,
    dateOrder: selection.dateOrder ?? inference.dateOrder,
    fixedValues: isSingleHospital && hospital ? { hospital: hospital.name, hospitalId } : {},
  };
  const missingFields = getMissingFields(kind, settings);
  const blockingMessage = getBlockingMessage(missingFields, inference.ambiguousDate && !settings.dateOrder);

  const footer = (
    <>
      {blockingMessage && (
        <AppText variant="detail" tone="textSecondary" isCentered>
          {blockingMessage}
        </AppText>
      )}
      <Button label="Preview" disabled={Boolean(blockingMessage)} onPress={() => onPreview(settings)} />
    </>
  );

  return (
    <Page eyebrow={`Import ${kind}`} title="Check the columns" footer={footer}>
      <FileCard file={file} table={table} onSelectTable={onSelectTable} onClearFile={onClearFile} />
      {file.warning && <Notice tone="warning" title="Check this file" message={file.warning} />}
      {inference.ambiguousDate && (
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
