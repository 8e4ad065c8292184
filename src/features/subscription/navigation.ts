import type { ScreenDefinition } from '@/features/featureModule';
import { SubscriptionScreen } from './screens/SubscriptionScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Subscription: { courseId?: string } | undefined;
  }
}

export const subscriptionScreens: ScreenDefinition[] = [
  {
    name: 'Subscription',
    component: SubscriptionScreen,
    path: 'subscription',
    options: { animation: 'slide_from_bottom' },
  },
];
