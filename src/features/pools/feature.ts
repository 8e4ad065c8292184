import type { FeatureModule } from '@/features/featureModule';
import { startPoolSync } from './poolCatalog';

export const poolsFeature: FeatureModule = { startSync: startPoolSync };
