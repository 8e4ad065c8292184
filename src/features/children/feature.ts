import type { FeatureModule } from '@/features/featureModule';
import { deleteChildOperation, saveChildOperation, startChildrenSync } from './children';
import { childrenScreens } from './navigation';

export const childrenFeature: FeatureModule = {
  screens: childrenScreens,
  operations: [saveChildOperation, deleteChildOperation],
  startSync: startChildrenSync,
};
