import { v5 } from 'uuid';

// Imported rows are stored under ids in this namespace, so it must never change.
const ID_NAMESPACE = '6b1f0c5e-8a43-4d27-9c6e-2f7d5a90b314';

/** Returns a UUID that depends only on `text`. */
export const deriveId = (text) => v5(text, ID_NAMESPACE);
