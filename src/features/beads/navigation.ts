import type { BeadKey } from '@domain/beads';
import type { ScreenDefinition } from '@/features/featureModule';
import { BeadEarnedScreen } from './screens/BeadEarnedScreen';
import { BeadLessonsScreen } from './screens/BeadLessonsScreen';

declare module '@/features/routes' {
  interface RouteParams {
    BeadEarned: { childId: string; beadKey: BeadKey };
    BeadLessons: { beadKey: BeadKey };
  }
}

export const beadsScreens: ScreenDefinition[] = [
  { name: 'BeadEarned', component: BeadEarnedScreen, options: { animation: 'fade' } },
  { name: 'BeadLessons', component: BeadLessonsScreen },
];
