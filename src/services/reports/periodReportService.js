import { buildJobTable, computePeriodReport, loadReportRows, MINUTE_MS, normalizeText } from '@mendward/domain';
import { UserError } from '../../utils/errors';
import { CSV_MIME_TYPE, formatCsv } from '../../utils/formatCsv.mjs';
import { callServer } from '../callService';
import { shareTextFile } from '../fileExportService';
import { sharePdf } from '../printService';
import { renderPeriodReport } from './periodReportDocument';

const PAGE_TIMEOUT_MS = MINUTE_MS;
const MAX_SLUG_LENGTH = 40;

const getFileName = ({ hospital, period }, extension) => {
  const words =
    normalizeText(hospital?.name ?? '')
      .slice(0, MAX_SLUG_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return `${['service-report', ...words, period.fromDate, 'to', period.toDate].join('-')}.${extension}`;
};

const shareReport = (report, { format, colors, signal }) => {
  const fileName = getFileName(report, format);
  return format === 'pdf'
    ? sharePdf({ html: renderPeriodReport(report, colors), fileName, signal })
    : shareTextFile({ text: formatCsv(buildJobTable(report)), fileName, mimeType: CSV_MIME_TYPE });
};

/**
 * Reads the whole report for `request`, then shares it in `format`, "pdf" or "csv". Rejects if a page cannot be
 * read, and at once if `signal` aborts.
 */
export const exportPeriodReport = async (api, request, { format, colors, signal, onProgress }) => {
  const cancellation = new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new UserError('The report was cancelled.')));
  });
  const readPages = (input) =>
    Promise.race([cancellation, callServer(api, 'readReportPages', input, { timeoutMs: PAGE_TIMEOUT_MS })]);

  const report = computePeriodReport(await loadReportRows(request, readPages, onProgress));
  onProgress({ fraction: 1, isRead: true });
  await Promise.race([cancellation, shareReport(report, { format, colors, signal })]);
};
