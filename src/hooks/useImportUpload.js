import { useState } from 'react';
import { createImportUpload } from '../services/imports/importService';
import { useAbortController } from './useAbortController';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useMember, useSession } from './useSession';

/** Sends `plan` to the server. `start` also resumes after `pause` or a failure, and unmounting pauses. */
export const useImportUpload = (plan) => {
  const { api } = useServices();
  const { orgId } = useMember();
  const { pauseDirectoryDuring } = useSession().sync.liveQueries;
  const [upload] = useState(() => createImportUpload(api, orgId, plan));
  const [sentCount, setSentCount] = useState(0);
  const [appliedPlan, setAppliedPlan] = useState(null);
  const { createSignal, abort } = useAbortController();

  const { run, isRunning, errorMessage } = useAction(async () => {
    const signal = createSignal();
    setAppliedPlan(await pauseDirectoryDuring(() => upload.sendRemaining({ signal, onProgress: setSentCount })));
  });

  return {
    writeCount: upload.writeCount,
    sentCount,
    appliedPlan,
    isRunning,
    errorMessage,
    start: run,
    pause: abort,
  };
};
