import { useEffect, useRef, useState } from 'react';
import { fetchPeriodReport, shareReportCsv, shareReportPdf } from '../services/reports/periodReportService';
import { THEMES } from '../theme/themes';
import { useServices } from './useServices';

const INITIAL_PROGRESS = { fraction: 0, ticketCount: 0 };

/** Returns `exportReport(request, format)` for "pdf" or "csv", its `progress`, and `cancel`. Unmounting cancels. */
export const usePeriodReport = () => {
  const { api } = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const exportReport = async (request, format) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const report = await fetchPeriodReport(api, request, { signal, onProgress: setProgress });
      setProgress({ fraction: 1, isRead: true });
      await (format === 'pdf' ? shareReportPdf(report, THEMES.light.colors) : shareReportCsv(report));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(INITIAL_PROGRESS);
    }
  };

  return { exportReport, progress, cancel: () => abortControllerRef.current?.abort() };
};
