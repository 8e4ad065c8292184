import type { FeatureModule } from '@/features/featureModule';
import { askScreens } from './navigation';
import { startAskSync } from './questions';

export const askFeature: FeatureModule = { screens: askScreens, startSync: startAskSync };
