import type { Lesson } from '@domain/catalog';
import { getLessonProgress } from '@domain/progress';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useCatalog } from '@/features/catalog';
import { readProgress, recordChange, subscribeToProgress } from '@/features/progress';
import { useAppNavigation } from '@/features/routes';
import { useSession } from '@/services/session';
import { combineUnsubscribes } from '@/services/unsubscribe';
import { PlaybackController } from '../playback/PlaybackController';

/** Connects playback to the child's progress. The component must be keyed by lesson and child. */
export function usePlaybackController(
  lesson: Lesson,
  childId: string,
  autoplay: boolean,
): PlaybackController {
  const session = useSession();
  const catalog = useCatalog();
  const navigation = useAppNavigation();

  function readSavedPositionSec(): number {
    return getLessonProgress(readProgress(session, childId, catalog), lesson.id).positionSec;
  }

  const [controller] = useState(
    () =>
      new PlaybackController({
        durationSec: lesson.durationSec,
        savedPositionSec: readSavedPositionSec(),
        autoplay,
        savePosition: (positionSec) =>
          recordChange(session, childId, { kind: 'position', lessonId: lesson.id, positionSec }),
      }),
  );
  const followSavedPosition = useEffectEvent(() => controller.followSavedPosition(readSavedPositionSec()));

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') controller.savePosition();
    });
    return combineUnsubscribes(
      subscribeToProgress(session, () => followSavedPosition()),
      navigation.addListener('blur', () => controller.pause()),
      () => appStateSubscription.remove(),
    );
  }, [session, navigation, controller]);

  return controller;
}
