import { BackendError } from '@/services/backend/BackendError';
import { createId } from '@/services/ids';
import type { PickedMedia } from '@/services/media-picker/mediaPicker';
import type { Session } from '@/services/session';
import {
  buildUploadMediaId,
  getAccountMediaPrefix,
  getThumbnailMediaId,
  type MediaAttachment,
  type UploadTarget,
} from '@domain/media';

/** A photo or video that is stored on this device under its final media id. It is plain JSON. */
export type LocalMedia = MediaAttachment;

/** The media of the account's own children lands in the directory that is removed with the child. */
export function getLocalMediaPath({ userId }: Pick<Session, 'userId'>, mediaId: string): string {
  const accountPrefix = getAccountMediaPrefix(userId);
  const isOwnMedia = mediaId.startsWith(accountPrefix);
  return `${userId}/${isOwnMedia ? mediaId.slice(accountPrefix.length) : `media/${mediaId}`}`;
}

export function getLocalMediaUri(session: Session, mediaId: string): Promise<string | null> {
  return session.services.fileStorage.getUri(getLocalMediaPath(session, mediaId));
}

/** Moves a picked file out of the cache, which the system may clear at any time. */
export async function storePickedMedia(
  session: Session,
  target: UploadTarget,
  media: PickedMedia,
): Promise<LocalMedia> {
  const { fileStorage } = session.services;
  const mediaId = buildUploadMediaId(target, createId(), media.kind);
  await fileStorage.importFile(media.uri, getLocalMediaPath(session, mediaId));
  if (media.kind === 'photo') return { mediaId, kind: 'photo', durationSec: null };

  await fileStorage.importFile(media.thumbnailUri, getLocalMediaPath(session, getThumbnailMediaId(mediaId)));
  return { mediaId, kind: 'video', durationSec: Math.round(media.durationMs / 1000) };
}

/** Gives a stored photo a media id under `target`. Returns null when the photo is not on this device. */
export async function moveLocalPhoto(
  session: Session,
  photo: LocalMedia,
  target: UploadTarget,
): Promise<LocalMedia | null> {
  const uri = await getLocalMediaUri(session, photo.mediaId);
  if (!uri) return null;
  const mediaId = buildUploadMediaId(target, createId(), 'photo');
  await session.services.fileStorage.importFile(uri, getLocalMediaPath(session, mediaId));
  return { ...photo, mediaId };
}

async function uploadFile(
  session: Session,
  mediaId: string,
  onProgress: (fraction: number) => void = () => {},
): Promise<void> {
  const uri = await getLocalMediaUri(session, mediaId);
  if (!uri) throw new BackendError('not-found', `${mediaId} is not stored on this device`, 'mediaMissing');
  await session.services.mediaStore.upload({ mediaId, uri }, onProgress);
}

/** Uploads the file, and a video's thumbnail before it. Repeating the call is harmless. */
export async function uploadMedia(
  session: Session,
  { mediaId, kind }: Pick<LocalMedia, 'mediaId' | 'kind'>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  if (kind === 'video') await uploadFile(session, getThumbnailMediaId(mediaId));
  await uploadFile(session, mediaId, onProgress);
}

/** Removes this device's copy, with a video's thumbnail. It never rejects: a leftover file goes with the account. */
export async function deleteLocalMedia(session: Session, mediaId: string): Promise<void> {
  const { crashReporter, fileStorage } = session.services;
  try {
    for (const id of new Set([mediaId, getThumbnailMediaId(mediaId)])) {
      await fileStorage.remove(getLocalMediaPath(session, id));
    }
  } catch (error) {
    crashReporter.reportError(error);
  }
}
