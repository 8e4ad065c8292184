import type { ScreenDefinition } from '@/features/featureModule';
import { LessonScreen } from './screens/LessonScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Lesson: { lessonId: string; autoplay?: boolean };
  }
}

export const lessonScreens: ScreenDefinition[] = [
  { name: 'Lesson', component: LessonScreen, path: 'lessons/:lessonId' },
];
