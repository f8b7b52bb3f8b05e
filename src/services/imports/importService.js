import {
  applyImportOutcomes,
  FILE_TOO_LARGE,
  getPlanWrites,
  IMPORT_CHUNK_SIZE,
  MAX_IMPORT_BYTES,
} from '@mendward/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { UserError } from '../../utils/errors';
import { callServer } from '../callService';
import { readDocumentBytes } from './readDocumentBytes';
import { readTables } from './tableReader.mjs';

/** Resolves to the chosen file as `{ name, tables, warning }`, or to null if the picker is cancelled. */
export const pickImportFile = async (kind) => {
  // No type filter: providers report CSV files under many MIME types, and would disable some of them.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [asset] = assets;
  const { tables, warning, refusal } =
    asset.size > MAX_IMPORT_BYTES ? FILE_TOO_LARGE : await readTables(kind, await readDocumentBytes(asset));
  if (refusal) throw new UserError(refusal.message);
  return { name: asset.name, tables, warning };
};

/**
 * Returns an upload of `plan`. Its `sendRemaining({ signal, onProgress })` sends the unconfirmed chunks in order,
 * and resolves to the plan as applied, or to null if `signal` aborted first. Call it again to resume.
 */
export const createImportUpload = (api, orgId, plan) => {
  const writes = getPlanWrites(plan);
  const outcomes = [];

  const sendRemaining = async ({ signal, onProgress }) => {
    while (outcomes.length < writes.length) {
      if (signal.aborted) return null;
      const chunk = writes.slice(outcomes.length, outcomes.length + IMPORT_CHUNK_SIZE);
      const reply = await callServer(api, 'importRows', { orgId, writes: chunk });
      outcomes.push(...reply.outcomes);
      onProgress(outcomes.length);
    }
    return applyImportOutcomes(plan, outcomes);
  };
  return { writeCount: writes.length, sendRemaining };
};
