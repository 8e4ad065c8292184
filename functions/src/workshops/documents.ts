import type { Workshop } from '@domain/workshops';
import { createRefusal } from '../shared/defineCallable';
import { firestore, readDocument } from '../shared/firestore';

export const workshopsCollection = firestore.collection('workshops');
export const ticketsCollection = firestore.collection('tickets');

export async function requireWorkshop(workshopId: string): Promise<Workshop> {
  const snapshot = await workshopsCollection.doc(workshopId).get();
  if (!snapshot.exists) {
    throw createRefusal('not-found', 'workshopNotFound', `workshopId ${workshopId} does not exist`);
  }
  return readDocument<Workshop>(snapshot);
}
