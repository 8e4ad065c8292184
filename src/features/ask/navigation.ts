import type { ScreenDefinition } from '@/features/featureModule';
import { AskAnswerScreen } from './screens/AskAnswerScreen';
import { AskHistoryScreen } from './screens/AskHistoryScreen';

declare module '@/features/routes' {
  interface RouteParams {
    AskHistory: undefined;
    AskAnswer: { questionId: string };
  }
}

export const askScreens: ScreenDefinition[] = [
  { name: 'AskHistory', component: AskHistoryScreen },
  { name: 'AskAnswer', component: AskAnswerScreen },
];
