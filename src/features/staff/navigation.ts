import type { ScreenDefinition } from '@/features/featureModule';
import { StaffScreen } from './screens/StaffScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Staff: undefined;
  }
}

export const staffScreens: ScreenDefinition[] = [{ name: 'Staff', component: StaffScreen }];
