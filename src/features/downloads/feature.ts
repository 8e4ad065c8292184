import type { FeatureModule } from '@/features/featureModule';
import { downloadsScreens } from './navigation';
import { startDownloadsSync } from './sync';

export const downloadsFeature: FeatureModule = { screens: downloadsScreens, startSync: startDownloadsSync };
