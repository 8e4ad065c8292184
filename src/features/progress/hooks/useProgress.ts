import { getLessonProgress, type Progress } from '@domain/progress';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useCatalog } from '@/features/catalog';
import { OUTBOX_COLLECTION_NAME } from '@/services/outbox';
import { useSession } from '@/services/session';
import { useIsSynced, useLocalQuery } from '@/services/store';
import { readServerProgress, serverProgressCollection } from '../collections';
import { applyPendingActions, readProgress, subscribeToProgress } from '../localProgress';
import { readPendingActions } from '../saveProgressOperation';

/**
 * Returns the child's progress, including what has not been sent yet. A covered screen catches up when it
 * is focused again, so that saving the playback position renders nothing behind the lesson.
 */
export function useProgress(childId: string): Progress {
  const session = useSession();
  const catalog = useCatalog();
  const options = { isSubscribed: useIsFocused() };
  const serverProgress = useLocalQuery(
    serverProgressCollection.name,
    [childId],
    () => readServerProgress(session, childId),
    options,
  );
  const actions = useLocalQuery(
    OUTBOX_COLLECTION_NAME,
    ['progressActions', childId],
    () => readPendingActions(session, childId),
    options,
  );
  return useMemo(
    () => applyPendingActions(serverProgress, actions, catalog),
    [serverProgress, actions, catalog],
  );
}

/** Unlike `useProgress`, it causes no render when only the position changes. */
export function useIsLessonDone(childId: string, lessonId: string): boolean {
  const session = useSession();
  const catalog = useCatalog();
  return useSyncExternalStore(
    useCallback((onChange) => subscribeToProgress(session, onChange), [session]),
    () => getLessonProgress(readProgress(session, childId, catalog), lessonId).done,
  );
}

export function useIsProgressSynced(): boolean {
  return useIsSynced(serverProgressCollection.name);
}
