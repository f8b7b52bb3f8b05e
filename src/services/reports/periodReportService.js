import { buildJobTable, computePeriodReport, loadReportRows, MINUTE_MS, normalizeText } from '@mendward/domain';
import { UserError } from '../../utils/errors';
import { CSV_MIME_TYPE, formatCsv } from '../../utils/formatCsv.mjs';
import { callServer } from '../callService';
import { shareTextFile } from '../fileExportService';
import { sharePdf } from '../printService';
import { renderPeriodReport } from './periodReportDocument';

const PAGE_TIMEOUT_MS = MINUTE_MS;
const MAX_SLUG_LENGTH = 40;

/** Resolves to the whole report for `request`. Rejects if a page cannot be read, and at once if `signal` aborts. */
export const fetchPeriodReport = async (api, request, { signal, onProgress }) => {
  const cancellation = new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new UserError('The report was cancelled.')));
  });
  const readPages = (input) =>
    Promise.race([cancellation, callServer(api, 'readReportPages', input, { timeoutMs: PAGE_TIMEOUT_MS })]);
  return computePeriodReport(await loadReportRows(request, readPages, onProgress));
};

const getFileName = ({ hospital, period }, extension) => {
  const words =
    normalizeText(hospital?.name ?? '')
      .slice(0, MAX_SLUG_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return `${['service-report', ...words, period.fromDate, 'to', period.toDate].join('-')}.${extension}`;
};

export const shareReportPdf = (report, colors) =>
  sharePdf({ html: renderPeriodReport(report, colors), fileName: getFileName(report, 'pdf') });

export const shareReportCsv = (report) =>
  shareTextFile({
    text: formatCsv(buildJobTable(report)),
    fileName: getFileName(report, 'csv'),
    mimeType: CSV_MIME_TYPE,
  });
