import {
  applyImportOutcomes,
  createExportTable,
  getDateColumnIndexes,
  getPlanWrites,
  inferDateOrder,
  matchColumns,
  parseRecords,
  planImport,
} from '@mendward/domain';
import writeExcelFile from 'write-excel-file/node';
import { readTables } from '../../src/services/imports/tableReader.mjs';
import { deriveId } from '../../src/utils/deriveId.mjs';
import { formatCsv } from '../../src/utils/formatCsv.mjs';
import { runInSlices } from '../../src/utils/runInSlices.mjs';

/** Resolves to the bytes of an .xlsx workbook, given its rows by sheet name. */
export const createWorkbook = (rowsBySheet) =>
  writeExcelFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

/** Reads `content`, a string or bytes. `settings` has the automatic column mapping and date order. */
export const readTable = async (kind, content) => {
  const { tables, refusal } = await readTables(kind, Buffer.from(content));
  if (refusal) throw new Error(`File was refused: code=${refusal.code}`);
  const [table] = tables;
  const mapping = matchColumns(kind, table);
  const { dateOrder } = await runInSlices(inferDateOrder(table, getDateColumnIndexes(kind, mapping)));
  return { table, settings: { mapping, dateOrder } };
};

export const readRecords = async (kind, content, settingOverrides) => {
  const { table, settings } = await readTable(kind, content);
  return runInSlices(parseRecords(kind, table, { ...settings, ...settingOverrides }));
};

export const fetchStoredRows = async (company) => ({
  hospitals: await company.findRows('hospitals'),
  machineModels: await company.findRows('machineModels'),
  machines: await company.findRows('machines'),
});

export const planFile = async (company, kind, content) => {
  const { table, settings } = await readTable(kind, content);
  const context = { orgId: company.admin.orgId, storedRows: await fetchStoredRows(company), deriveId };
  return runInSlices(planImport(kind, table, settings, context));
};

export const applyPlan = async (company, plan) => {
  const { admin } = company;
  const { outcomes } = await company.call(admin, 'importRows', { orgId: admin.orgId, writes: getPlanWrites(plan) });
  return applyImportOutcomes(plan, outcomes);
};

/** Imports `content` as the company's admin, and resolves to the entries as applied. */
export const importFile = async (company, kind, content) =>
  (await applyPlan(company, await planFile(company, kind, content))).entries;

export const exportFile = async (company, kind) =>
  formatCsv(await runInSlices(createExportTable(kind, await fetchStoredRows(company))));
