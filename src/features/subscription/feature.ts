import type { FeatureModule } from '@/features/featureModule';
import { subscriptionScreens } from './navigation';

export const subscriptionFeature: FeatureModule = { screens: subscriptionScreens };
