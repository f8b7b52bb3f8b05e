import { getCollectionPath } from '@mendward/domain';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';
import { environment } from '../support/environment.mjs';

setLogLevel('silent');

/** A Firestore client, signed in as `userId` or signed out, that makes one REST request per operation. */
export const createRestClient = (projectId, userId) => {
  const firestore = getFirestore(initializeApp({ projectId }, `${projectId}-${userId}`));
  const mockUserToken = userId ? { sub: userId, email: `${userId}@example.org`, email_verified: true } : undefined;
  connectFirestoreEmulator(firestore, environment.host, environment.ports.firestore, { mockUserToken });

  const getCollection = (target) => collection(firestore, getCollectionPath(target.collection, target.ticketId));
  const getDocument = (target) => doc(getCollection(target), target.id);

  return {
    read: (target) =>
      target.id
        ? getDoc(getDocument(target))
        : getDocs(query(getCollection(target), ...target.where.map((filter) => where(...filter)))),
    set: (target, row) => setDoc(getDocument(target), row),
    delete: (target) => deleteDoc(getDocument(target)),
  };
};
