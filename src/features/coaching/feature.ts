import type { FeatureModule } from '@/features/featureModule';
import { sendMessageOperation } from './messages';
import { coachingScreens } from './navigation';
import { markThreadReadOperation, startThreadsSync } from './threads';

export const coachingFeature: FeatureModule = {
  screens: coachingScreens,
  operations: [sendMessageOperation, markThreadReadOperation],
  startSync: startThreadsSync,
};
