import { createExportTable, planImport } from '@mendward/domain';
import { shareTextFile } from '../services/fileExportService';
import { pickImportFile } from '../services/imports/importService';
import { deriveId } from '../utils/deriveId.mjs';
import { CSV_MIME_TYPE, formatCsv } from '../utils/formatCsv.mjs';
import { useRows, useRowsById } from './useRows';
import { useMember } from './useSession';

const useCollection = (collection) => ({ ...useRows(collection), rowsById: useRowsById(collection) });

/** Returns the file actions for `kind`, and `loadingSource` while a collection that they need has not loaded. */
export const useImportData = (kind) => {
  const { orgId } = useMember();
  const sources = {
    hospitals: useCollection('hospitals'),
    machineModels: useCollection('machineModels'),
    machines: useCollection('machines'),
  };
  const getStoredRows = () =>
    Object.fromEntries(
      Object.entries(sources).map(([collection, { rowsById }]) => [collection, [...rowsById.values()]]),
    );

  return {
    loadingSource: Object.values(sources).find((source) => source.isLoading),
    rowCount: sources[kind].rows.length,
    pickFile: () => pickImportFile(kind),
    createPlanTask: (table, settings) =>
      planImport(kind, table, settings, { orgId, storedRows: getStoredRows(), deriveId }),
    createExportTask: () => createExportTable(kind, getStoredRows()),
    shareExport: (table) =>
      shareTextFile({ fileName: `mendward-${kind}.csv`, text: formatCsv(table), mimeType: CSV_MIME_TYPE }),
  };
};
