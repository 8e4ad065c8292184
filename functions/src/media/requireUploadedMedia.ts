import { getMediaPrefix, parseMediaId, type MediaKind, type UploadTarget } from '@domain/media';
import { createRefusal } from '../shared/defineCallable';
import { getObjectSize } from './objectStorage';

/** Refuses the request unless `mediaId`, which a client sent, is a stored `kind` object of `target`. */
export async function requireUploadedMedia(
  mediaId: string,
  target: UploadTarget,
  kind: MediaKind,
): Promise<void> {
  const prefix = getMediaPrefix(target);
  if (!mediaId.startsWith(prefix) || parseMediaId(mediaId)?.kind !== kind) {
    throw createRefusal('permission-denied', 'mediaForbidden', `${mediaId} is not a ${kind} in ${prefix}`);
  }
  if ((await getObjectSize(mediaId)) === null) {
    throw createRefusal('failed-precondition', 'mediaMissing', `${mediaId} has not been uploaded`);
  }
}
