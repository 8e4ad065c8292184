import type { ScreenDefinition } from '@/features/featureModule';
import { AdventureFormScreen } from './screens/AdventureFormScreen';
import { AdventureScreen } from './screens/AdventureScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Adventure: { adventureId: string };
    AdventureForm: { adventureId?: string } | undefined;
  }
}

export const passportScreens: ScreenDefinition[] = [
  { name: 'Adventure', component: AdventureScreen },
  { name: 'AdventureForm', component: AdventureFormScreen },
];
