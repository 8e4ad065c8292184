import { askCleanup } from '../ask/cleanup';
import { coachingCleanup } from '../coaching/cleanup';
import { communityCleanup } from '../community/cleanup';
import { finalTestCleanup } from '../final-test/cleanup';
import { passportCleanup } from '../passport/cleanup';
import type { DataCleanup } from '../shared/dataCleanup';
import { workshopsCleanup } from '../workshops/cleanup';

/** Every feature that stores data about a family registers here. */
export const FEATURE_CLEANUPS: DataCleanup[] = [
  askCleanup,
  coachingCleanup,
  communityCleanup,
  finalTestCleanup,
  passportCleanup,
  workshopsCleanup,
];
