import { adventureSchema, type Adventure } from '@domain/passport';
import { deleteObject, OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { requireUploadedMedia } from '../media/requireUploadedMedia';
import { awardStamps } from '../progress/awardStamps';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { requireChild } from '../shared/requireChild';
import { getAdventuresRef, getDeletedAdventuresRef } from './adventureCollections';

/** Creates or replaces an adventure. Repeating the call changes nothing. */
export const saveAdventure = defineMemberCallable(
  adventureSchema,
  async (adventure, { userId }): Promise<void> => {
    const { id, childId, photoId } = adventure;
    await requireChild(userId, childId);
    await requireUploadedMedia(photoId, { purpose: 'adventure', userId, childId }, 'photo');

    if ((await getDeletedAdventuresRef(userId).doc(id).get()).exists) {
      await deleteObject(photoId);
      throw createRefusal('not-found', 'adventureDeleted', `Adventure ${id} was deleted`);
    }

    const adventureRef = getAdventuresRef(userId).doc(id);
    const previous = (await adventureRef.get()).data() as Adventure | undefined;
    if (previous && previous.childId !== childId) {
      throw createRefusal('invalid-argument', 'invalidInput', `childId of adventure ${id} cannot change`);
    }
    // The replaced photo goes first: after the write, a retry could no longer find its id.
    if (previous && previous.photoId !== photoId) await deleteObject(previous.photoId);
    await adventureRef.set(adventure);

    const countSnapshot = await getAdventuresRef(userId).where('childId', '==', childId).count().get();
    await awardStamps(userId, childId, { adventureCount: countSnapshot.data().count });
  },
  OBJECT_STORAGE_OPTIONS,
);
