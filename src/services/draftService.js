import { getUserKey } from '../config/storageKeys';
import { createId } from '../utils/createId';

/**
 * Resolves to the store of a member's drafts: form values by draft key. Each draft has its own storage key, so a
 * keystroke rewrites only that draft. `setState` takes the drafts that changed; undefined deletes one.
 */
export const loadDraftStore = async (member, { storage }) => {
  const keyPrefix = getUserKey(member.id, 'drafts:');
  const drafts = {};
  for (const key of (await storage.getAllKeys()).filter((name) => name.startsWith(keyPrefix))) {
    drafts[key.slice(keyPrefix.length)] = await storage
      .getItem(key)
      .then(JSON.parse)
      .catch(() => undefined);
  }

  const writeDraft = ([draftKey, values]) =>
    values ? storage.setItem(keyPrefix + draftKey, JSON.stringify(values)) : storage.removeItem(keyPrefix + draftKey);

  return {
    getState: () => drafts,
    setState: (changedDrafts) => {
      Object.assign(drafts, changedDrafts);
      return Promise.all(Object.entries(changedDrafts).map(writeDraft));
    },
  };
};

/** Saves a draft, or deletes it when `values` is undefined. A failed write is reported and does not stop the form. */
export const saveDraft = ({ draftStore, reportError }, draftKey, values) =>
  draftStore.setState({ [draftKey]: values }).catch((error) => reportError(error, 'saveDraft'));

/**
 * Sends a form's command and deletes its draft. Those are two writes, so the draft is first marked with the
 * command's id: if the app is killed between them, `discardSentDrafts` finishes the job at the next start.
 */
export const sendDraft = async (context, draftKey, definition, payload) => {
  const sentCommandId = createId();
  const draft = context.draftStore.getState()[draftKey];
  if (draft) await saveDraft(context, draftKey, { ...draft, sentCommandId });
  await context.sync.send(definition, payload, sentCommandId);
  if (draft) await saveDraft(context, draftKey, undefined);
};

/** Deletes the drafts whose command is in the outbox, so that the user does not send them again. */
export const discardSentDrafts = (context) => {
  const queuedCommandIds = new Set(context.sync.outbox.getEntries().map((entry) => entry.command.id));
  return Promise.all(
    Object.entries(context.draftStore.getState())
      .filter(([, draft]) => queuedCommandIds.has(draft?.sentCommandId))
      .map(([draftKey]) => saveDraft(context, draftKey, undefined)),
  );
};
