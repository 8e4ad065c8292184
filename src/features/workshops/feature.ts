import type { FeatureModule } from '@/features/featureModule';
import { startWorkshopsSync } from './collections';
import { workshopsScreens } from './navigation';

export const workshopsFeature: FeatureModule = { screens: workshopsScreens, startSync: startWorkshopsSync };
