import type { FeatureModule } from '@/features/featureModule';
import { passportScreens } from './navigation';

export const passportFeature: FeatureModule = { screens: passportScreens };
