import type { ScreenDefinition } from '@/features/featureModule';
import { ChoosePasswordScreen } from './screens/ChoosePasswordScreen';
import { EnterResetCodeScreen } from './screens/EnterResetCodeScreen';
import { RequestResetCodeScreen } from './screens/RequestResetCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

declare module '@/features/routes' {
  interface RouteParams {
    SignIn: undefined;
    RequestResetCode: { email: string };
    EnterResetCode: { email: string };
    ChoosePassword: { email: string; resetToken: string };
  }
}

export const authScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'RequestResetCode', component: RequestResetCodeScreen },
  { name: 'EnterResetCode', component: EnterResetCodeScreen },
  { name: 'ChoosePassword', component: ChoosePasswordScreen },
];
