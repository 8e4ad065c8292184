import type { FeatureModule } from '@/features/featureModule';

export const coursesFeature: FeatureModule = {};
