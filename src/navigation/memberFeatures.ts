import { accountFeature } from '@/features/account/feature';
import { agendaFeature } from '@/features/agenda/feature';
import { askFeature } from '@/features/ask/feature';
import { beadsFeature } from '@/features/beads/feature';
import { catalogFeature } from '@/features/catalog/feature';
import { childrenFeature } from '@/features/children/feature';
import { coachingFeature } from '@/features/coaching/feature';
import { communityFeature } from '@/features/community/feature';
import { downloadsFeature } from '@/features/downloads/feature';
import { finalTestFeature } from '@/features/final-test/feature';
import { lessonFeature } from '@/features/lesson/feature';
import { passportFeature } from '@/features/passport/feature';
import { poolsFeature } from '@/features/pools/feature';
import { progressFeature } from '@/features/progress/feature';
import { safetyFeature } from '@/features/safety/feature';
import { staffFeature } from '@/features/staff/feature';
import { subscriptionFeature } from '@/features/subscription/feature';
import { workshopsFeature } from '@/features/workshops/feature';
import type { FeatureModule } from '@/features/featureModule';

/** Every feature of the signed-in app. */
export const memberFeatures: FeatureModule[] = [
  accountFeature,
  agendaFeature,
  askFeature,
  beadsFeature,
  catalogFeature,
  childrenFeature,
  coachingFeature,
  communityFeature,
  downloadsFeature,
  finalTestFeature,
  lessonFeature,
  passportFeature,
  poolsFeature,
  progressFeature,
  safetyFeature,
  staffFeature,
  subscriptionFeature,
  workshopsFeature,
];
