import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTheme } from '@/design-system';
import type { ScreenDefinition } from '@/features/featureModule';
import type { RouteName, StackParamList } from '@/features/routes';

const Stack = createNativeStackNavigator<StackParamList>();

export const navigationRef = createNavigationContainerRef<StackParamList>();

interface StackNavigatorProps {
  screens: ScreenDefinition[];
  /** Defaults to the first screen. */
  initialRouteName?: RouteName;
  linking?: LinkingOptions<StackParamList>;
}

export function StackNavigator({ screens, initialRouteName, linking }: StackNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
