import { useEffect, useRef, useState } from 'react';
import { createImportUpload } from '../services/imports/importService';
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
  const abortControllerRef = useRef(null);

  const { run, isRunning, errorMessage } = useAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setAppliedPlan(await pauseDirectoryDuring(() => upload.sendRemaining({ signal, onProgress: setSentCount })));
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    writeCount: upload.writeCount,
    sentCount,
    appliedPlan,
    isRunning,
    errorMessage,
    start: run,
    pause: () => abortControllerRef.current.abort(),
  };
};
