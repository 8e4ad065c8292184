import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Route: undefined;
  Ask: undefined;
  Passport: undefined;
  Community: { section?: 'feed' | 'pools' | 'agenda' } | undefined;
};

/** Each feature adds its routes to this interface in its navigation.ts. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RouteName = keyof RouteParams;
export type StackParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

/** To reach a tab from a stacked screen, call `popTo('Tabs', { screen })`. */
export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
