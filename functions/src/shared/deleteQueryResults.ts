import type { Query } from 'firebase-admin/firestore';
import { firestore } from './firestore';

/** Deletes the matching documents in one commit, without their subcollections. */
export async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const batch = firestore.batch();
  docs.forEach((snapshot) => batch.delete(snapshot.ref));
  await batch.commit();
}
