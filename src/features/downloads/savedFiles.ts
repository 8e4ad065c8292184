import { hasCourseAccess } from '@domain/access';
import type { Lesson } from '@domain/catalog';
import {
  buildDownloadPath,
  getCopyStatus,
  getLessonSource,
  getParentDirectory,
  hasSpaceFor,
  type CopyStatus,
  type DownloadSource,
} from '@domain/downloads';
import { readEntitlements } from '@/features/catalog';
import { BackendError } from '@/services/backend/BackendError';
import { isOnline } from '@/services/network/connectivity';
import { getServerTime, type Session } from '@/services/session';
import { savedDownloadsCollection } from './collections';
import { DownloadError, type DownloadFailure } from './DownloadError';

/** Reads the device's copy of the entitlements, so the rule holds offline too. */
function hasAccess(session: Session, { courseId }: DownloadSource): boolean {
  return courseId === null || hasCourseAccess(readEntitlements(session), courseId, getServerTime(session));
}

export function readCopyStatus({ store }: Session, source: DownloadSource): CopyStatus {
  return getCopyStatus(source, store.get(savedDownloadsCollection, source.id));
}

export async function deleteSavedFile({ store, services }: Session, sourceId: string): Promise<void> {
  const saved = store.get(savedDownloadsCollection, sourceId);
  if (!saved) return;
  await services.fileStorage.remove(getParentDirectory(saved.path));
  store.remove(savedDownloadsCollection, sourceId);
}

/** Returns null when the source is locked or has no copy. A row whose file has gone is removed. */
export async function getSavedUri(session: Session, source: DownloadSource): Promise<string | null> {
  const saved = session.store.get(savedDownloadsCollection, source.id);
  if (!saved || !hasAccess(session, source)) return null;
  const uri = await session.services.fileStorage.getUri(saved.path);
  if (!uri) session.store.remove(savedDownloadsCollection, source.id);
  return uri;
}

/** A republished video may be a correction, so the older copy plays only while there is no connection. */
export async function getOfflineVideoUri(session: Session, lesson: Lesson): Promise<string | null> {
  const source = getLessonSource(lesson);
  if (readCopyStatus(session, source) === 'outdated' && isOnline()) return null;
  return getSavedUri(session, source);
}

export async function shareSavedFile({ store, services }: Session, source: DownloadSource): Promise<void> {
  const saved = store.get(savedDownloadsCollection, source.id);
  if (saved) await services.fileStorage.share(saved.path, 'application/pdf');
}

/** Returns what prevents a download of `sizeBytes` on this device right now, if anything. */
export async function findDeviceFailure(
  session: Session,
  sizeBytes: number,
): Promise<DownloadFailure | null> {
  if (!isOnline()) return 'offline';
  return hasSpaceFor(sizeBytes, await session.services.fileStorage.getAvailableBytes()) ? null : 'diskFull';
}

async function diagnoseFailure(
  session: Session,
  source: DownloadSource,
  error: unknown,
): Promise<DownloadFailure> {
  if (error instanceof BackendError && error.code === 'permission-denied') return 'locked';
  return (await findDeviceFailure(session, source.sizeBytes)) ?? 'interrupted';
}

/** Rejects with a DownloadError. An older copy stays until the new one is complete. */
export async function saveFile(
  session: Session,
  source: DownloadSource,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { fileStorage, mediaStore } = session.services;
  const { id, mediaId, sizeBytes, childId } = source;
  if (signal.aborted) throw new DownloadError('cancelled');
  const failure = hasAccess(session, source) ? await findDeviceFailure(session, sizeBytes) : 'locked';
  if (failure) throw new DownloadError(failure);

  const path = buildDownloadPath(session.userId, source);
  try {
    const url = await mediaStore.getUrl(mediaId);
    await fileStorage.download(url, path, { expectedSizeBytes: sizeBytes, onProgress, signal });
  } catch (error) {
    throw new DownloadError(
      signal.aborted ? 'cancelled' : await diagnoseFailure(session, source, error),
      error,
    );
  }
  // A cancellation or a sign-out can arrive after the last byte.
  if (signal.aborted) {
    await fileStorage.remove(getParentDirectory(path));
    throw new DownloadError('cancelled');
  }

  const previous = session.store.get(savedDownloadsCollection, id);
  session.store.put(savedDownloadsCollection, { id, mediaId, sizeBytes, childId, path });
  if (previous) await fileStorage.remove(getParentDirectory(previous.path));
}
