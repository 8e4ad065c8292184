import type { ScreenDefinition } from '@/features/featureModule';
import { ChildFormScreen } from './screens/ChildFormScreen';
import { ChildrenScreen } from './screens/ChildrenScreen';
import { ChildSetupScreen } from './screens/ChildSetupScreen';

declare module '@/features/routes' {
  interface RouteParams {
    ChildSetup: undefined;
    Children: undefined;
    ChildForm: { childId: string } | undefined;
  }
}

export const childrenScreens: ScreenDefinition[] = [
  { name: 'ChildSetup', component: ChildSetupScreen },
  { name: 'Children', component: ChildrenScreen },
  { name: 'ChildForm', component: ChildFormScreen },
];
