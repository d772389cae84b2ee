import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DayKey, LogDraft } from '../domain/types';

type IncomingEntry = Readonly<{ draft: LogDraft; cardId?: string }>;

export type TabRoutes = {
  /** A new `focusTime` moves to the time field, and a new `entry` fills the form. */
  home: { focusTime?: string; entry?: IncomingEntry } | undefined;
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

export type HomeProps = BottomTabScreenProps<TabRoutes, 'home'>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
