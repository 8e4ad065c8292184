import type { FeatureModule } from '@/features/featureModule';

export const homeFeature: FeatureModule = {};
