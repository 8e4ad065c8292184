import { useCatalog } from '@/features/catalog';
import { useProgress } from '@/features/progress';
import { useDocumentCount, useDocuments } from '@/services/store';
import type { Stamp } from '@domain/catalog';
import { sortStamps } from '@domain/passport';
import { unlockStamps, type StampUnlocks } from '@domain/stamps';
import { adventuresCollection } from '../collections';

interface ChildStamps {
  stamps: Stamp[];
  unlocks: StampUnlocks;
  adventureCount: number;
}

/** Includes the stamps that unsent adventures will earn, so that they appear at once, offline too. */
export function useStamps(childId: string): ChildStamps {
  const { stamps } = useCatalog();
  const progress = useProgress(childId);
  const adventureCount = useDocumentCount(adventuresCollection, childId);
  const [newestAdventure] = useDocuments(adventuresCollection, {
    groupKey: childId,
    order: 'desc',
    limit: 1,
  });

  const unlocks = newestAdventure
    ? unlockStamps(progress.stamps, stamps, { adventureCount }, newestAdventure.createdAt)
    : progress.stamps;
  return { stamps: sortStamps(stamps, unlocks), unlocks, adventureCount };
}
