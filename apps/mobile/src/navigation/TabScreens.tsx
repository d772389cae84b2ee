import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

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

export function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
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
