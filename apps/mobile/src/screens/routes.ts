import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DayKey } from '../domain/records';

export type TabRoutes = {
  home: undefined;
  favorites: undefined;
  search: undefined;
  report: undefined;
  settings: undefined;
};

export type StackRoutes = {
  setup: undefined;
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  issue: { issueKey: string };
  subtask: { parentKey?: string };
  day: { day: DayKey };
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
