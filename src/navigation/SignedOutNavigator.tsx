import type { ReactElement } from 'react';
import { authFeature } from '@/features/auth/feature';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactElement {
  return <StackNavigator screens={authFeature.screens ?? []} />;
}
