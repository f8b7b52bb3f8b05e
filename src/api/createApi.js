import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, onSnapshotsInSync, runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { fetchRows, subscribeToQuery } from './firestoreQueries';

const CALL_TIMEOUT_MS = 30_000;

/** Wraps a Firebase connection in the plain-data interface that the rest of the app uses. */
export const createApi = ({ auth, firestore, functions }) => ({
  /** Resolves to the function's reply, which may be a refusal. Rejects when the outcome is unknown. */
  callFunction: async (name, data, { timeoutMs = CALL_TIMEOUT_MS } = {}) => {
    const response = await httpsCallable(functions, `mendward-${name}`, { timeout: timeoutMs })(data);
    return response.data;
  },
  signInWithToken: (token) => signInWithCustomToken(auth, token),
  signOut: () => signOut(auth),
  subscribeToUser: (listener) =>
    onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email })),
  subscribeToQuery: (query, onResult, onError) => subscribeToQuery(firestore, query, onResult, onError),
  /** Calls `listener` after all the queries that one server change affects have reported it. */
  subscribeToSnapshotsInSync: (listener) => onSnapshotsInSync(firestore, listener),
  fetchRows: (query) => fetchRows(firestore, query),
  /** A transaction, because it rejects when offline; a plain write would be queued and replayed. */
  writePing: (ping) =>
    runTransaction(firestore, async (transaction) => transaction.set(doc(firestore, 'locationPings', ping.id), ping), {
      maxAttempts: 1,
    }),
  /** Reopens Firestore's stream now, instead of after its backoff of up to a minute. */
  reconnect: async () => {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  },
});
