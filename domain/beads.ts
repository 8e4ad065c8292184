export const BEAD_KEYS = [
  'face',
  'under',
  'surface',
  'floatBelly',
  'floatBack',
  'turn',
  'legs',
  'glide',
] as const;

export type BeadKey = (typeof BEAD_KEYS)[number];
export type BeadState = 'empty' | 'inProgress' | 'earned';

export interface BeadStatus {
  state: BeadState;
  earnedAt: number | null;
}

export type BeadStatuses = Record<BeadKey, BeadStatus>;

export function mapBeads<Value>(getValue: (beadKey: BeadKey) => Value): Record<BeadKey, Value> {
  return Object.fromEntries(BEAD_KEYS.map((key) => [key, getValue(key)])) as Record<BeadKey, Value>;
}

/** Returns the bead's position on the chain, from 1 to 8. */
export function getBeadOrder(beadKey: BeadKey): number {
  return BEAD_KEYS.indexOf(beadKey) + 1;
}

export function countEarnedBeads(beads: BeadStatuses): number {
  return BEAD_KEYS.filter((key) => beads[key].state === 'earned').length;
}

/** Returns the lowest unearned bead, or null before any bead lesson is opened and once all are earned. */
export function findCurrentBead(beads: BeadStatuses): BeadKey | null {
  const hasStarted = BEAD_KEYS.some((key) => beads[key].state !== 'empty');
  return hasStarted ? (BEAD_KEYS.find((key) => beads[key].state !== 'earned') ?? null) : null;
}

/** Returns the states that the chain shows: at most one bead is in progress. */
export function getChainStates(beads: BeadStatuses): Record<BeadKey, BeadState> {
  const currentBead = findCurrentBead(beads);
  return mapBeads((key) => {
    if (beads[key].state === 'earned') return 'earned';
    return key === currentBead ? 'inProgress' : 'empty';
  });
}
