import type { FeatureModule } from '@/features/featureModule';
import { lessonScreens } from './navigation';

export const lessonFeature: FeatureModule = { screens: lessonScreens };
