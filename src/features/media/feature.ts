import type { FeatureModule } from '@/features/featureModule';

export const mediaFeature: FeatureModule = {};
