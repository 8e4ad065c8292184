import type { FeatureModule } from '@/features/featureModule';
import { authScreens } from './navigation';

export const authFeature: FeatureModule = { screens: authScreens };
