export { createAccountService } from '../../../src/services/accountService';
export { loadDraftStore, discardSentDrafts, sendDraft } from '../../../src/services/draftService';
export { getUploadPath } from '../../../src/services/media/mediaPaths';
export { startUploads } from '../../../src/services/media/uploadService';
export { findCachedRow } from '../../../src/services/sync/rows';
export { startSync } from '../../../src/services/sync/syncService';
export { deviceStorage } from '../../../src/store/deviceStorage';
export { useSessionStore } from '../../../src/store/useSessionStore';
