import { splitFileSize, sumSizeBytes, type DownloadSource } from '@domain/downloads';
import { t } from 'i18next';
import type { Session } from '@/services/session';
import { showErrorToast, showToast } from '@/services/toast';
import { getDownloadFailure, type DownloadFailure } from './DownloadError';
import { getDownloadQueue } from './DownloadQueue';
import { deleteSavedFile, findDeviceFailure, readCopyStatus, shareSavedFile } from './savedFiles';

export function formatFileSize(sizeBytes: number): string {
  const { value, unit } = splitFileSize(sizeBytes);
  return t(`downloads.units.${unit}`, { value });
}

function showFailureToast(failure: DownloadFailure, sizeBytes: number): void {
  if (failure === 'cancelled') return;
  showToast(t(`downloads.failures.${failure}.message`, { size: formatFileSize(sizeBytes) }), 'error');
}

/** Downloads those of `sources` that are not up to date, and reports a failure in a toast. */
export async function startDownloads(session: Session, sources: DownloadSource[]): Promise<void> {
  const neededSources = sources.filter((source) => readCopyStatus(session, source) !== 'current');
  const sizeBytes = sumSizeBytes(neededSources);
  const deviceFailure = await findDeviceFailure(session, sizeBytes);
  if (deviceFailure) return showFailureToast(deviceFailure, sizeBytes);

  const queue = getDownloadQueue(session);
  await Promise.all(
    neededSources.map((source) =>
      queue.enqueue(source).catch((error) => showFailureToast(getDownloadFailure(error), source.sizeBytes)),
    ),
  );
}

export function cancelDownloads(session: Session, sourceIds: string[]): void {
  sourceIds.forEach((sourceId) => getDownloadQueue(session).cancel(sourceId));
}

export async function deleteDownloads(session: Session, sourceIds: string[]): Promise<void> {
  cancelDownloads(session, sourceIds);
  await Promise.all(sourceIds.map((sourceId) => deleteSavedFile(session, sourceId))).catch(showErrorToast);
}

export function shareDownload(session: Session, source: DownloadSource): Promise<void> {
  return shareSavedFile(session, source).catch(showErrorToast);
}
