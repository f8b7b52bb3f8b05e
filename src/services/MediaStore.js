/**
 * Where photos and videos live. The product names no vendor: the entry point provides an adapter, which
 * test/contracts/mediaStoreContract.mjs can check.
 *
 * A storage key is exactly `<orgId>/<hospitalId>/<attachmentId>` or `<orgId>/guides/<id>`. The adapter's backend
 * must authorize every method from the key and the caller's membership; Firestore's rules do not protect files.
 *
 * @typedef {object} MediaStore
 * @property {(file: { key: string, uri: string, mimeType: string }) => Promise<string>} put Stores the local file
 *   at `uri` under `key` and resolves to that key. Repeating it replaces the file. It must reject, not hang, when
 *   the connection is lost.
 * @property {(key: string) => Promise<string>} url Resolves to a URI that the device can display.
 * @property {(key: string) => Promise<void>} remove Deletes the file. A missing file is not an error.
 */
export {};
