import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useAppSelector } from '../application/hooks';
import { DayScreen } from '../screens/day/DayScreen';
import { IssueScreen } from '../screens/issue/IssueScreen';
import type { StackRoutes } from '../screens/routes';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SubtaskScreen } from '../screens/subtask/SubtaskScreen';
import { usePalette } from '../theme/palette';
import { TabScreens } from './TabScreens';

const Screens = createNativeStackNavigator<StackRoutes>();

export function ScreenStack(): ReactElement {
  const { canvas } = usePalette();
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  const theme = useMemo(
    (): Theme => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas]
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Screens.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Screens.Screen name="tabs" component={TabScreens} />
            <Screens.Screen name="issue" component={IssueScreen} />
            <Screens.Screen name="subtask" component={SubtaskScreen} />
            <Screens.Screen name="day" component={DayScreen} />
          </>
        ) : (
          <Screens.Screen name="setup" component={SetupScreen} />
        )}
      </Screens.Navigator>
    </NavigationContainer>
  );
}
