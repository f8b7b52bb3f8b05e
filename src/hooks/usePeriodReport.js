import { useEffect, useRef, useState } from 'react';
import { exportPeriodReport } from '../services/reports/periodReportService';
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
      await exportPeriodReport(api, request, { format, colors: THEMES.light.colors, signal, onProgress: setProgress });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(INITIAL_PROGRESS);
    }
  };

  return { exportReport, progress, cancel: () => abortControllerRef.current?.abort() };
};
