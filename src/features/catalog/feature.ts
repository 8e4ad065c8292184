import type { FeatureModule } from '@/features/featureModule';
import { startCatalogSync } from './sync';

export const catalogFeature: FeatureModule = { startSync: startCatalogSync };
