import {
  applyImportOutcomes,
  createExportTable,
  getPlanWrites,
  inferTableDateOrder,
  matchColumns,
  parseRecords,
  planImport,
} from '@mendward/domain';
import writeExcelFile from 'write-excel-file/node';
import { readTables } from '../../src/services/imports/tableReader.mjs';
import { deriveId } from '../../src/utils/deriveId.mjs';
import { formatCsv } from '../../src/utils/formatCsv.mjs';

/** Resolves to the bytes of an .xlsx workbook, given its rows by sheet name. */
export const createWorkbook = (rowsBySheet) =>
  writeExcelFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

/** Parses `content`, a string or bytes, with the automatic column mapping and date order. */
export const readRecords = async (kind, content, settings) => {
  const { tables, refusal } = await readTables(kind, Buffer.from(content));
  if (refusal) throw new Error(`File was refused: code=${refusal.code}`);
  const mapping = matchColumns(kind, tables[0]);
  const { dateOrder } = inferTableDateOrder(kind, tables[0], mapping);
  return parseRecords(kind, tables[0], { mapping, dateOrder, ...settings });
};

export const fetchStoredRows = async (company) => ({
  hospitals: await company.findRows('hospitals'),
  machineModels: await company.findRows('machineModels'),
  machines: await company.findRows('machines'),
});

export const planFile = async (company, kind, content) =>
  planImport(kind, await readRecords(kind, content), {
    orgId: company.admin.orgId,
    storedRows: await fetchStoredRows(company),
    deriveId,
  });

export const applyPlan = async (company, plan) => {
  const { admin } = company;
  const { outcomes } = await company.call(admin, 'importRows', { orgId: admin.orgId, writes: getPlanWrites(plan) });
  return applyImportOutcomes(plan, new Map(outcomes.map((outcome) => [outcome.id, outcome])));
};

/** Imports `content` as the company's admin, and resolves to the entries as applied. */
export const importFile = async (company, kind, content) =>
  (await applyPlan(company, await planFile(company, kind, content))).entries;

export const exportFile = async (company, kind) => formatCsv(createExportTable(kind, await fetchStoredRows(company)));
