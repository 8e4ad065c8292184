import type { ThreadKey } from '@domain/coaching';
import type { ScreenDefinition } from '@/features/featureModule';
import { CoachingScreen } from './screens/CoachingScreen';
import { CoachThreadScreen } from './screens/CoachThreadScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Coaching: { draftText?: string } | undefined;
    CoachThread: ThreadKey;
  }
}

export const coachingScreens: ScreenDefinition[] = [
  { name: 'Coaching', component: CoachingScreen },
  { name: 'CoachThread', component: CoachThreadScreen },
];
