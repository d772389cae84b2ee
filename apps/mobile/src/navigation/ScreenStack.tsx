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

const Stack = createNativeStackNavigator<StackRoutes>();

export function ScreenStack(): ReactElement {
  const { canvas } = usePalette();
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  const theme = useMemo(
    (): Theme => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas]
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="tabs" component={TabScreens} />
            <Stack.Screen name="issue" component={IssueScreen} />
            <Stack.Screen name="subtask" component={SubtaskScreen} />
            <Stack.Screen name="day" component={DayScreen} />
          </>
        ) : (
          <Stack.Screen name="setup" component={SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
