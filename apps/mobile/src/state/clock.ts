import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dayOf } from '../domain/days';
import type { DayKey } from '../domain/types';
import { floorToMinute } from '../domain/workStart';

export type ClockReading = Readonly<{ minute: number; today: DayKey; zoneOffset: number }>;
type ClockState = ClockReading & Readonly<{ foregroundCount: number }>;

export function readClock(now: number): ClockReading {
  return {
    minute: floorToMinute(now),
    today: dayOf(now),
    zoneOffset: new Date(now).getTimezoneOffset(),
  };
}

const initialState: ClockState = { ...readClock(0), foregroundCount: 0 };

export const clock = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked(state, { payload }: PayloadAction<ClockReading>): void {
      Object.assign(state, payload);
    },
    cameToForeground(state): void {
      state.foregroundCount += 1;
    },
  },
});

export const { clockTicked, cameToForeground } = clock.actions;
