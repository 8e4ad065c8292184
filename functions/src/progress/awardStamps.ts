import { unlockStamps, type Achievements } from '@domain/stamps';
import { loadCatalog } from '../shared/loadCatalog';
import { updateProgress } from './updateProgress';

/** Unlocks the stamps that `achievements` earn. Repeating the call changes nothing. */
export async function awardStamps(
  userId: string,
  childId: string,
  achievements: Achievements,
): Promise<void> {
  const catalog = await loadCatalog();
  await updateProgress(userId, childId, (current) => ({
    progress: { ...current, stamps: unlockStamps(current.stamps, catalog.stamps, achievements, Date.now()) },
  }));
}
