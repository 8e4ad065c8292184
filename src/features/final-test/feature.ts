import type { FeatureModule } from '@/features/featureModule';
import { finalTestScreens } from './navigation';
import { startSubmissionsSync } from './sync';

export const finalTestFeature: FeatureModule = { screens: finalTestScreens, startSync: startSubmissionsSync };
