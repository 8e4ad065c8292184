import type { FeatureModule } from '@/features/featureModule';
import { safetyScreens } from './navigation';

export const safetyFeature: FeatureModule = { screens: safetyScreens };
