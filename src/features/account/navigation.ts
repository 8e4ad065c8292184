import type { ScreenDefinition } from '@/features/featureModule';
import { AccountScreen } from './screens/AccountScreen';
import { MoreScreen } from './screens/MoreScreen';

declare module '@/features/routes' {
  interface RouteParams {
    More: undefined;
    Account: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [
  { name: 'More', component: MoreScreen },
  { name: 'Account', component: AccountScreen, path: 'account' },
];
