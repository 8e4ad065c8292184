import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenDefinition } from '@/features/featureModule';
import type { StackParamList } from '@/features/routes';

/** Only screens with a `path` can be linked. Each opens above the tabs, so that Back always leads somewhere. */
export function createLinking(screens: ScreenDefinition[]): LinkingOptions<StackParamList> {
  const paths = screens.flatMap(({ name, path }) => (path ? [[name, path] as const] : []));
  return {
    prefixes: ['paddlekin://'],
    config: { initialRouteName: 'Tabs', screens: Object.fromEntries(paths) },
  };
}
