import type { ScreenDefinition } from '@/features/featureModule';
import { FinalTestScreen } from './screens/FinalTestScreen';

declare module '@/features/routes' {
  interface RouteParams {
    FinalTest: undefined;
  }
}

export const finalTestScreens: ScreenDefinition[] = [
  { name: 'FinalTest', component: FinalTestScreen, path: 'final-test' },
];
