import type { Collection, Setting } from '@/services/store';
import { getAdventureSortKey, type Adventure, type AdventureDetails } from '@domain/passport';

export const adventuresCollection: Collection<Adventure> = {
  name: 'adventures',
  getSortKey: getAdventureSortKey,
  getGroupKey: (adventure) => adventure.childId,
  getChildId: (adventure) => adventure.childId,
};

/** Each child has one draft of a new adventure, and one per adventure that is being edited. */
export function getAdventureDraftSetting(
  childId: string,
  adventureId = 'new',
): Setting<AdventureDetails | null> {
  return { name: `passport/draft/${childId}/${adventureId}`, defaultValue: null, childId };
}

export function getSeenStampIdsSetting(childId: string): Setting<string[]> {
  return { name: `passport/seenStampIds/${childId}`, defaultValue: [], childId };
}
