import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

/** Initializes the Firebase SDK clients for a project. */
export const createConnection = (settings) => {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
};
