import type { ScreenDefinition } from '@/features/featureModule';
import { SafetyScreen } from './screens/SafetyScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Safety: { nextLessonId?: string } | undefined;
  }
}

export const safetyScreens: ScreenDefinition[] = [
  { name: 'Safety', component: SafetyScreen, path: 'safety' },
];
