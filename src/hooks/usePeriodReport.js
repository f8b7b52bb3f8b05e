import { useState } from 'react';
import { exportPeriodReport } from '../services/reports/periodReportService';
import { THEMES } from '../theme/themes';
import { useAbortController } from './useAbortController';
import { useServices } from './useServices';

const INITIAL_PROGRESS = { fraction: 0, ticketCount: 0 };

/** Returns `exportReport(request, format)` for "pdf" or "csv", its `progress`, and `cancel`. Unmounting cancels. */
export const usePeriodReport = () => {
  const { api } = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const { createSignal, abort } = useAbortController();

  const exportReport = async (request, format) => {
    const signal = createSignal();
    try {
      await exportPeriodReport(api, request, { format, colors: THEMES.light.colors, signal, onProgress: setProgress });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(INITIAL_PROGRESS);
    }
  };

  return { exportReport, progress, cancel: abort };
};
