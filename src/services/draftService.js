import { getUserKey } from '../config/storageKeys';
import { createPersistedStore } from '../store/createPersistedStore';
import { createId } from '../utils/createId';

/** Resolves to the store of a member's drafts: form values by draft key. */
export const loadDraftStore = async (member, { storage }) => {
  const draftStore = createPersistedStore(storage, getUserKey(member.id, 'drafts'), {});
  await draftStore.persist.rehydrate();
  return draftStore;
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
