import type { CollectionReference } from 'firebase-admin/firestore';
import { getUserRef } from '../shared/firestore';

export function getAdventuresRef(userId: string): CollectionReference {
  return getUserRef(userId).collection('adventures');
}

/** One marker per deleted adventure, so that an edit queued on another device cannot restore it. */
export function getDeletedAdventuresRef(userId: string): CollectionReference {
  return getUserRef(userId).collection('deletedAdventures');
}
