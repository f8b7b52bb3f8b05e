import { getCollectionPath } from '@mendward/domain';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as createQuery,
  startAfter,
  where,
} from 'firebase/firestore';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

const buildQuery = (firestore, query) => {
  const constraints = query.where.map((filter) => where(...filter));
  if (query.orderBy) constraints.push(orderBy(...query.orderBy));
  if (query.after) {
    const [field, direction] = query.orderBy;
    constraints.push(orderBy(documentId(), direction), startAfter(query.after[field], query.after.id));
  }
  if (query.limit) constraints.push(limit(query.limit));
  return createQuery(collection(firestore, getCollectionPath(query.collection, query.ticketId)), ...constraints);
};

const subscribeToDocument = (firestore, query, onResult, onError) =>
  onSnapshot(
    doc(firestore, query.collection, query.id),
    LISTEN_OPTIONS,
    (snapshot) =>
      onResult({ rows: snapshot.exists() ? [snapshot.data()] : [], isCurrent: !snapshot.metadata.fromCache }),
    onError,
  );

const subscribeToCollection = (firestore, query, onResult, onError) => {
  // Only changed documents are decoded, so unchanged rows keep their identity.
  const rowsById = new Map();
  const handleSnapshot = (snapshot) => {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') rowsById.delete(change.doc.id);
      else rowsById.set(change.doc.id, change.doc.data());
    }
    onResult({ rows: [...rowsById.values()], isCurrent: !snapshot.metadata.fromCache });
  };
  return onSnapshot(buildQuery(firestore, query), LISTEN_OPTIONS, handleSnapshot, onError);
};

/**
 * Calls `onResult({ rows, isCurrent })` on every snapshot; rows are unordered. While `isCurrent` is false they come
 * from the SDK's memory cache and may be incomplete. Returns a function that unsubscribes.
 */
export const subscribeToQuery = (firestore, query, onResult, onError) =>
  query.id
    ? subscribeToDocument(firestore, query, onResult, onError)
    : subscribeToCollection(firestore, query, onResult, onError);

/** Reads the rows of `query` once, in order. Rejects when the server cannot be reached. */
export const fetchRows = async (firestore, query) => {
  const snapshot = await getDocsFromServer(buildQuery(firestore, query));
  return snapshot.docs.map((document) => document.data());
};
