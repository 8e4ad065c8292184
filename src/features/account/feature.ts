import type { FeatureModule } from '@/features/featureModule';
import { accountScreens } from './navigation';

export const accountFeature: FeatureModule = { screens: accountScreens };
