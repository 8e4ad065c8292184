import type { DeletedChild } from '@domain/children';
import { idSchema } from '@domain/ids';
import { getChildMediaPrefix } from '@domain/media';
import * as z from 'zod';
import { OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { getProgressRef } from '../progress/updateProgress';
import { defineMemberCallable } from '../shared/defineCallable';
import { getUserRef } from '../shared/firestore';
import { FEATURE_CLEANUPS } from './featureCleanups';
import { deleteMediaDirectory } from './mediaDeletion';

export const deleteChild = defineMemberCallable(
  z.object({ childId: idSchema }),
  async ({ childId }, { userId }) => {
    // The marker is written first, so that writes for this child are refused during the cleanup.
    const marker: Omit<DeletedChild, 'id'> = { deletedAt: Date.now() };
    await getUserRef(userId).collection('children').doc(childId).set(marker);

    await Promise.all(FEATURE_CLEANUPS.map(async (cleanup) => cleanup.deleteChildData?.(userId, childId)));
    await getProgressRef(userId, childId).delete();
    await deleteMediaDirectory(getChildMediaPrefix(userId, childId));
  },
  { ...OBJECT_STORAGE_OPTIONS, timeoutSeconds: 300 },
);
