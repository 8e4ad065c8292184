import type { FeatureModule } from '@/features/featureModule';
import { beadsScreens } from './navigation';

export const beadsFeature: FeatureModule = { screens: beadsScreens };
