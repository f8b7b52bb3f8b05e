import { logDiagnosis, mergeDiagnosisIntoDraft } from '@mendward/domain';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { useSession } from './useSession';

/** Returns the actions that record the outcome of one self-diagnosis of the machine `machineId`. */
export const useDiagnosisRun = (machineId) => {
  const { sync, draftStore } = useSession();
  const [id] = useState(createId);
  const draftKey = `ticket:${machineId}`;

  return {
    recordResolved: (answers) => sync.send(logDiagnosis, { id, machineId, answers, resolved: true }),
    /** Also adds the diagnosis to the machine's ticket draft. */
    recordUnresolved: async ({ conclusion, answers }) => {
      await sync.send(logDiagnosis, { id, machineId, answers, resolved: false });
      const draft = mergeDiagnosisIntoDraft(draftStore.getState()[draftKey], { machineId, conclusion, answers });
      await draftStore.setState({ [draftKey]: draft });
    },
  };
};
