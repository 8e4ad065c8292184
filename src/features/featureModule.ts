import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { OutboxOperation } from '@/services/outbox';
import type { Session } from '@/services/session';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { RouteName, ScreenProps } from './routes';

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    /** The deep link, such as `lessons/:lessonId`. */
    path?: string;
  };
}[RouteName];

/** What a feature contributes to the app. */
export interface FeatureModule {
  screens?: ScreenDefinition[];
  operations?: OutboxOperation<unknown>[];
  /** Starts the feature's listeners. They run while a member is signed in. */
  startSync?: (session: Session) => Unsubscribe;
  /** Runs when the account's sign-in ends for any reason. Only synchronous code still finds its local data. */
  onSignOut?: (session: Session) => Promise<void>;
  /** Mounted beside the tabs while a member with a child is signed in, for work that needs hooks or navigation. */
  Observer?: ComponentType;
}
