import { getCopyStatus, type CopyStatus, type DownloadSource } from '@domain/downloads';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useHasCourseAccess } from '@/features/catalog';
import { useSession } from '@/services/session';
import { useDocument } from '@/services/store';
import { savedDownloadsCollection } from '../collections';
import { getDownloadQueue, type ProgressById } from '../DownloadQueue';

/** Renders again only when the selected value changes. */
export function useDownloadProgress<Value>(select: (progressById: ProgressById) => Value): Value {
  return useStore(getDownloadQueue(useSession()).progressStore, useShallow(select));
}

export interface DownloadState {
  copyStatus: CopyStatus;
  /** Null unless the download is queued or running. */
  percent: number | null;
  isLocked: boolean;
}

export function useDownloadState(source: DownloadSource): DownloadState {
  const hasCourseAccess = useHasCourseAccess();
  return {
    copyStatus: getCopyStatus(source, useDocument(savedDownloadsCollection, source.id)),
    percent: useDownloadProgress((progressById) => progressById[source.id] ?? null),
    isLocked: source.courseId !== null && !hasCourseAccess(source.courseId),
  };
}
