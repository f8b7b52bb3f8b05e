import { formatCount, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@mendward/domain';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { AppText, Button, Page, RowCard, SourceState } from '../common';
import { TaskButton } from '../tasks/TaskButton';
import { formatRowCount } from './importPresenter';

const COLUMN_HINTS = {
  hospitals: 'One hospital a row. Only the name is needed; address, region, position and contact are read too.',
  machines:
    'One machine a row, with its hospital, manufacturer and model. Serial, ward, asset tag, UDI and dates are read too.',
};

export const FileStep = ({
  kind,
  importData: { loadingSource, rowCount, createExportTask, shareExport },
  onChooseFile,
}) => (
  <Page title={`Import or export ${kind}`}>
    {loadingSource ? (
      <SourceState source={loadingSource} />
    ) : (
      <>
        <RowCard
          icon={FileSpreadsheet}
          title="Import from a spreadsheet"
          detail={`CSV or Excel (.xlsx), up to ${MAX_IMPORT_MEGABYTES} MB and ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}`}
          gap="md"
        >
          <AppText tone="textSecondary">
            {COLUMN_HINTS[kind]} You see what will change before anything is saved.
          </AppText>
          <Button label="Choose a file" onPress={onChooseFile} />
        </RowCard>
        <RowCard icon={Download} title="Export" detail={formatRowCount(kind, rowCount)} gap="md">
          <AppText tone="textSecondary">
            {rowCount === 0
              ? 'The file will have only its header row, which makes a template to fill in.'
              : 'To change many at once, edit the file in a spreadsheet and import it again.'}
          </AppText>
          <TaskButton
            variant="secondary"
            label="Export as CSV"
            progressMessage="Making the file…"
            createTask={createExportTask}
            onComplete={shareExport}
          />
        </RowCard>
      </>
    )}
  </Page>
);
