import type { FeatureModule } from '@/features/featureModule';
import { saveProgressOperation } from './saveProgressOperation';
import { startProgressSync } from './sync';

export const progressFeature: FeatureModule = {
  operations: [saveProgressOperation],
  startSync: startProgressSync,
};
