import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Route from 'lucide-react-native/icons/route';
import Stamp from 'lucide-react-native/icons/stamp';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRail, TabBar, useIsTablet, type IconComponent } from '@/design-system';
import { AskScreen } from '@/features/ask';
import { CommunityScreen } from '@/features/community';
import { RouteScreen } from '@/features/courses';
import { HomeScreen } from '@/features/home';
import { PassportScreen } from '@/features/passport';
import type { TabParamList } from '@/features/routes';
import { memberFeatures } from './memberFeatures';

type TabName = keyof TabParamList;

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<TabName, IconComponent> = {
  Home: House,
  Route,
  Ask: MessageCircleQuestionMark,
  Passport: Stamp,
  Community: Users,
};

function ResponsiveTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const items = state.routes.map(({ key, name }, index) => ({
    key,
    label: t(`navigation.tabs.${name as TabName}`),
    icon: TAB_ICONS[name as TabName],
    isActive: index === state.index,
    onPress: () => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (index !== state.index) navigation.navigate(name);
    },
  }));
  return isTablet ? <NavigationRail items={items} /> : <TabBar items={items} />;
}

export function TabNavigator(): ReactElement {
  const isTablet = useIsTablet();

  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <ResponsiveTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Route" component={RouteScreen} />
        <Tabs.Screen name="Ask" component={AskScreen} />
        <Tabs.Screen name="Passport" component={PassportScreen} />
        <Tabs.Screen name="Community" component={CommunityScreen} />
      </Tabs.Navigator>
      {memberFeatures.map(({ Observer }, index) => Observer && <Observer key={index} />)}
    </>
  );
}
