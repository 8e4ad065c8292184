import { getCertificateSource, getFileSource, getLessonSource } from '@domain/downloads';
import { readCatalog } from '@/features/catalog';
import { createRetryingTask } from '@/services/network/retry';
import type { Session } from '@/services/session';
import { mirrorQuery, readSetting, writeSetting } from '@/services/store';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';
import { certificatesCollection, getAutoSavedSetting, savedDownloadsCollection } from './collections';
import { getDownloadFailure } from './DownloadError';
import { getDownloadQueue } from './DownloadQueue';
import { deleteSavedFile } from './savedFiles';

/** Deletes copies of what is no longer published, and rows whose file has gone, as after a restored backup. */
async function pruneSavedFiles(session: Session): Promise<void> {
  const { store, services } = session;
  const catalog = readCatalog(session);
  if (!catalog) return;
  const sources = [
    ...catalog.files.map(getFileSource),
    ...catalog.lessons.map(getLessonSource),
    ...store.list(certificatesCollection).map(getCertificateSource),
  ];
  const sourceIds = new Set(sources.map((source) => source.id));

  for (const saved of store.list(savedDownloadsCollection)) {
    const isUsable = sourceIds.has(saved.id) && (await services.fileStorage.getUri(saved.path)) !== null;
    if (!isUsable) await deleteSavedFile(session, saved.id);
  }
}

/** Rejects when a later attempt may succeed. */
async function saveNewCertificates(session: Session, signal: AbortSignal): Promise<void> {
  for (const certificate of session.store.list(certificatesCollection, { order: 'desc' })) {
    const setting = getAutoSavedSetting(certificate);
    if (readSetting(session.store, setting)) continue;
    try {
      await getDownloadQueue(session).enqueue(getCertificateSource(certificate));
    } catch (error) {
      if (getDownloadFailure(error) !== 'cancelled') throw error;
    }
    if (signal.aborted) return;
    writeSetting(session.store, setting, true);
  }
}

export function startDownloadsSync(session: Session): Unsubscribe {
  const certificateTask = createRetryingTask((signal) => saveNewCertificates(session, signal));
  certificateTask.request();
  pruneSavedFiles(session).catch(session.services.crashReporter.reportError);

  return combineUnsubscribes(
    session.store.subscribe((name) => name === certificatesCollection.name && certificateTask.request()),
    mirrorQuery(session, certificatesCollection, { path: `users/${session.userId}/certificates` }),
    certificateTask.stop,
    () => getDownloadQueue(session).cancelAll(),
  );
}
