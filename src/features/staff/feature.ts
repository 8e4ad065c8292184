import type { FeatureModule } from '@/features/featureModule';
import { staffScreens } from './navigation';

export const staffFeature: FeatureModule = { screens: staffScreens };
