import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { DeferredI18n } from '../i18n/I18nProvider';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import type { TabRoutes } from '../screens/routes';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

// Phones do this already. On the web it takes the tabs behind out of layout and focus.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

const CurrentTab = createContext<string | undefined>(undefined);

/** A hidden tab takes a new language in the very render that brings it forward. */
function TabFrame({
  name,
  children,
}: Readonly<{ name: string; children: ReactNode }>): ReactElement {
  return <DeferredI18n isHidden={use(CurrentTab) !== name}>{children}</DeferredI18n>;
}

export function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <CurrentTab value={state.routes[state.index]?.name}>{children}</CurrentTab>
      )}
      screenLayout={({ route, children }) => <TabFrame name={route.name}>{children}</TabFrame>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="home" component={HomeScreen} />
      <Tabs.Screen name="favorites" component={FavoritesScreen} />
      <Tabs.Screen name="search" component={SearchScreen} />
      <Tabs.Screen name="report" component={ReportScreen} />
      <Tabs.Screen name="settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
