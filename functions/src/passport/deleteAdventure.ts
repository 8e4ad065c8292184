import { deleteAdventureRequestSchema, type Adventure } from '@domain/passport';
import { deleteObject, OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { defineMemberCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';
import { getAdventuresRef, getDeletedAdventuresRef } from './adventureCollections';

/** Deletes an adventure and its photo, and keeps the stamps. Repeating the call changes nothing. */
export const deleteAdventure = defineMemberCallable(
  deleteAdventureRequestSchema,
  async ({ adventureId }, { userId }): Promise<void> => {
    const adventureRef = getAdventuresRef(userId).doc(adventureId);
    const adventure = (await adventureRef.get()).data() as Adventure | undefined;
    if (!adventure) return;

    // The photo goes first: after the write, a retry could no longer find its id.
    await deleteObject(adventure.photoId);
    await firestore
      .batch()
      .delete(adventureRef)
      .set(getDeletedAdventuresRef(userId).doc(adventureId), { childId: adventure.childId })
      .commit();
  },
  OBJECT_STORAGE_OPTIONS,
);
