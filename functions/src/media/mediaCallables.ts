import { hasCourseAccess } from '@domain/access';
import {
  MEDIA_FORMATS,
  mediaRequestSchema,
  mediaUploadRequestSchema,
  parseMediaId,
  type MediaScope,
  type MediaUploadResponse,
  type MediaUrlResponse,
} from '@domain/media';
import { canReadMedia, canRemoveMedia, canUploadMedia, type MediaAccessFacts } from '@domain/mediaAccess';
import type { HttpsError } from 'firebase-functions/https';
import { createRefusal, defineMemberCallable, type Caller } from '../shared/defineCallable';
import { firestore } from '../shared/firestore';
import { loadEntitlements } from '../shared/loadEntitlements';
import { requireChild } from '../shared/requireChild';
import {
  deleteObject,
  getObjectSize,
  OBJECT_STORAGE_OPTIONS,
  signDownloadUrl,
  signUpload,
} from './objectStorage';

async function loadAccessFacts(caller: Caller, scope: MediaScope): Promise<MediaAccessFacts> {
  if (scope.purpose === 'course') {
    const entitlements = await loadEntitlements(caller.userId);
    return { hasCourseAccess: hasCourseAccess(entitlements, scope.courseId, Date.now()) };
  }
  if (scope.purpose === 'post') {
    const post = await firestore.collection('posts').doc(scope.postId).get();
    if (post.get('userId') !== scope.userId) return { postState: 'absent' };
    return { postState: post.get('hidden') === false ? 'visible' : 'hidden' };
  }
  return {};
}

function createAccessRefusal(caller: Caller, action: string, mediaId: string): HttpsError {
  const message = `User ${caller.userId} may not ${action} ${mediaId}`;
  return createRefusal('permission-denied', 'mediaForbidden', message);
}

export const getMediaUrl = defineMemberCallable(
  mediaRequestSchema,
  async ({ mediaId }, caller): Promise<MediaUrlResponse> => {
    const media = parseMediaId(mediaId);
    if (!media || !canReadMedia(caller, media.scope, await loadAccessFacts(caller, media.scope))) {
      throw createAccessRefusal(caller, 'read', mediaId);
    }
    return { url: await signDownloadUrl(mediaId) };
  },
  OBJECT_STORAGE_OPTIONS,
);

export const createMediaUpload = defineMemberCallable(
  mediaUploadRequestSchema,
  async ({ mediaId, sizeBytes }, caller): Promise<MediaUploadResponse> => {
    const media = parseMediaId(mediaId);
    if (!media?.kind || !canUploadMedia(caller, media.scope, media.kind)) {
      throw createAccessRefusal(caller, 'upload', mediaId);
    }
    const { contentType, maxSizeBytes } = MEDIA_FORMATS[media.kind];
    if (sizeBytes > maxSizeBytes) {
      const message = `sizeBytes must be at most ${maxSizeBytes}, received ${sizeBytes}`;
      throw createRefusal('invalid-argument', 'mediaTooLarge', message);
    }
    if (media.scope.purpose !== 'post') await requireChild(media.scope.userId, media.scope.childId);

    const isStored = (await getObjectSize(mediaId)) !== null;
    return { upload: isStored ? null : await signUpload(mediaId, contentType, sizeBytes) };
  },
  OBJECT_STORAGE_OPTIONS,
);

export const removeMedia = defineMemberCallable(
  mediaRequestSchema,
  async ({ mediaId }, caller): Promise<void> => {
    const media = parseMediaId(mediaId);
    if (!media || !canRemoveMedia(caller, media.scope, await loadAccessFacts(caller, media.scope))) {
      throw createAccessRefusal(caller, 'remove', mediaId);
    }
    await deleteObject(mediaId);
  },
  OBJECT_STORAGE_OPTIONS,
);
