import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DayKey } from '../domain/types';

export type TabRoutes = {
  /** A new `focusTime` moves to the time field. */
  home: { focusTime: string } | undefined;
  favorites: undefined;
  search: undefined;
  report: undefined;
  settings: undefined;
};

export type StackRoutes = {
  setup: undefined;
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  issue: { issueId: string };
  subtask: { parentKey?: string };
  day: { day: DayKey };
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
