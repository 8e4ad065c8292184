import { BEAD_KEYS, getBeadOrder, type BeadKey, type BeadStatuses } from './beads';
import type { Stamp } from './catalog';

/** Maps a stamp id to the time at which it was unlocked. */
export type StampUnlocks = Record<string, number>;

export interface Achievements {
  beads?: BeadStatuses;
  adventureCount?: number;
  hasPassedTest?: boolean;
}

export function getStampBeadKey(stamp: Stamp): BeadKey | undefined {
  return stamp.rule === 'beadEarned' ? BEAD_KEYS[stamp.threshold - 1] : undefined;
}

export function findBeadStamp(stamps: Stamp[], beadKey: BeadKey): Stamp | undefined {
  return stamps.find((stamp) => stamp.rule === 'beadEarned' && stamp.threshold === getBeadOrder(beadKey));
}

function isStampEarned(stamp: Stamp, achievements: Achievements): boolean {
  switch (stamp.rule) {
    case 'beadEarned': {
      const beadKey = getStampBeadKey(stamp);
      return beadKey !== undefined && achievements.beads?.[beadKey].state === 'earned';
    }
    case 'adventuresCount':
      return (achievements.adventureCount ?? 0) >= stamp.threshold;
    case 'testPassed':
      return achievements.hasPassedTest === true;
  }
}

/** Adds the newly earned stamps. An existing unlock keeps its time and is never removed. */
export function unlockStamps(
  unlocks: StampUnlocks,
  stamps: Stamp[],
  achievements: Achievements,
  unlockedAt: number,
): StampUnlocks {
  const earnedStamps = stamps.filter((stamp) => isStampEarned(stamp, achievements));
  return { ...Object.fromEntries(earnedStamps.map((stamp) => [stamp.id, unlockedAt])), ...unlocks };
}
