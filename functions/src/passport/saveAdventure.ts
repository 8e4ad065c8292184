import { getMediaPrefix } from '@domain/media';
import { adventureSchema, type Adventure } from '@domain/passport';
import { deleteObject, getObjectSize, OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { requireUploadedMedia } from '../media/requireUploadedMedia';
import { awardStamps } from '../progress/awardStamps';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { requireChild } from '../shared/requireChild';
import { getAdventuresRef, getDeletedAdventuresRef } from './adventureCollections';

/** A queued edit can name a photo that another device has replaced since. The replacement then stays. */
async function resolvePhotoId(
  photoId: string,
  prefix: string,
  previous: Adventure | undefined,
): Promise<string> {
  if (!previous || previous.photoId === photoId || !photoId.startsWith(prefix)) return photoId;
  return (await getObjectSize(photoId)) === null ? previous.photoId : photoId;
}

/** Creates or replaces an adventure. Repeating the call changes nothing. */
export const saveAdventure = defineMemberCallable(
  adventureSchema,
  async (adventure, { userId }): Promise<void> => {
    const { id, childId, photoId } = adventure;
    await requireChild(userId, childId);
    const target = { purpose: 'adventure', userId, childId } as const;

    if ((await getDeletedAdventuresRef(userId).doc(id).get()).exists) {
      // The late edit has uploaded its photo again.
      if (photoId.startsWith(getMediaPrefix(target))) await deleteObject(photoId);
      throw createRefusal('not-found', 'adventureDeleted', `Adventure ${id} was deleted`);
    }

    const adventureRef = getAdventuresRef(userId).doc(id);
    const previous = (await adventureRef.get()).data() as Adventure | undefined;
    if (previous && previous.childId !== childId) {
      throw createRefusal('invalid-argument', 'invalidInput', `childId of adventure ${id} cannot change`);
    }
    const currentPhotoId = await resolvePhotoId(photoId, getMediaPrefix(target), previous);
    await requireUploadedMedia(currentPhotoId, target, 'photo');
    // The replaced photo goes first: after the write, a retry could no longer find its id.
    if (previous && previous.photoId !== currentPhotoId) await deleteObject(previous.photoId);
    await adventureRef.set({ ...adventure, photoId: currentPhotoId });

    const countSnapshot = await getAdventuresRef(userId).where('childId', '==', childId).count().get();
    await awardStamps(userId, childId, { adventureCount: countSnapshot.data().count });
  },
  OBJECT_STORAGE_OPTIONS,
);
