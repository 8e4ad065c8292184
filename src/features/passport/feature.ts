import type { FeatureModule } from '@/features/featureModule';
import { deleteAdventureOperation, saveAdventureOperation } from './adventureOperations';
import { passportScreens } from './navigation';
import { startAdventuresSync } from './sync';

export const passportFeature: FeatureModule = {
  screens: passportScreens,
  operations: [saveAdventureOperation, deleteAdventureOperation],
  startSync: startAdventuresSync,
};
