import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

export function getUserRef(userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

/** Returns the data of an existing document with its id. Only the server and the rules shape these documents. */
export function readDocument<Document extends { id: string }>(snapshot: DocumentSnapshot): Document {
  return { ...snapshot.data(), id: snapshot.id } as Document;
}
