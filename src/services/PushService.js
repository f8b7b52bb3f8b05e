/**
 * Push notifications. The product names no vendor: the entry points provide an adapter, which
 * test/contracts/pushServiceContract.mjs can check. The app calls `register` and `onReceive`, and the functions
 * call `send`. The in-app list is filled whether or not a push arrives.
 *
 * @typedef {{ id: string, title: string, body: string, ticketId: string|null, visitId: string|null }} PushPayload
 *
 * @typedef {object} PushService
 * @property {(userId: string) => Promise<(() => Promise<void>)|null>} register Asks for permission and binds this
 *   device to the user. Resolves to a function that unbinds it, or to null if permission was denied.
 * @property {(callback: (payload: PushPayload) => void) => () => void} onReceive Subscribes to the pushes that
 *   arrive while the app is open. Returns a function that unsubscribes.
 * @property {(userId: string, payload: PushPayload) => Promise<void>} send Delivers to the user's devices. A user
 *   with no device is not an error.
 */
export {};
