import { createSlice, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import union from 'lodash/union';

import type { PendingWrite } from '../domain/pendingWrites';
import type { Question } from '../domain/questions';
import type { DayKey } from '../domain/types';
import type { FormName } from '../domain/writes';
import { jiraAnswered } from './contact';
import { tokenRejected } from './session';
import { titlesSeen } from './titles';

/** A tap that is being carried out. It can wait for an earlier request, or for the user's answer. */
export type Attempt = Readonly<{ isFirst: boolean; isWaiting?: boolean; question?: Question }>;

/** The record of a form's last submit. The form is tied to it until the first edit. */
export type LastSubmit = Readonly<{ id: string; isTied: boolean }>;

export type WritesState = Readonly<{
  /** Oldest first. */
  pending: readonly PendingWrite[];
  /** By the id of their record. */
  attempts: Readonly<Record<string, Attempt>>;
  /** Null for a form that is open and holds no submit. */
  forms: Readonly<Partial<Record<FormName, LastSubmit | null>>>;
}>;

export const NO_WRITES: WritesState = { pending: [], attempts: {}, forms: {} };

const WATCH_MS = 24 * 3_600_000;

export const writes = createSlice({
  name: 'writes',
  initialState: NO_WRITES,
  reducers: {
    pendingChanged({ pending }, { payload: record }: PayloadAction<PendingWrite>): void {
      const index = pending.findIndex(({ id }) => id === record.id);
      const madeIds = record.saved.map(({ id }) => id);
      pending[index < 0 ? pending.length : index] = { ...record } as Draft<PendingWrite>;
      if (madeIds.length > 0)
        for (const each of pending) each.takenIds = union(each.takenIds, madeIds);
    },
    watchesExpired(state, { payload: now }: PayloadAction<number>): void {
      const kept = state.pending.filter(({ closedAt }) => now - (closedAt ?? now) <= WATCH_MS);
      if (kept.length < state.pending.length) state.pending = kept;
    },
    attemptChanged(state, { payload }: PayloadAction<{ id: string; attempt?: Attempt }>): void {
      if (payload.attempt) state.attempts[payload.id] = payload.attempt as Draft<Attempt>;
      else delete state.attempts[payload.id];
    },
    formChanged(
      state,
      { payload }: PayloadAction<{ form: FormName; last?: LastSubmit | null }>
    ): void {
      state.forms[payload.form] = payload.last;
    },
    /** A tie has ended without an edit, so the form gives up the record's text. */
    formCleared(state, { payload }: PayloadAction<{ form: FormName; loggedOn?: DayKey }>): void {
      state.forms[payload.form] = null;
    },
  },
  extraReducers: (builder) =>
    builder
      // Its requests were aborted with the sign-in.
      .addCase(tokenRejected, (state) => void (state.attempts = {}))
      .addCase(titlesSeen, ({ pending }, { payload: titles }) => {
        for (const each of pending) {
          each.issueId ??= titles.find(({ key }) => key === each.write.issueKey)?.id ?? null;
        }
      })
      .addCase(jiraAnswered, ({ pending }) => {
        for (const each of pending) if (each.problem?.code === 'offline') each.problem = null;
      }),
});

export const { pendingChanged, watchesExpired, attemptChanged, formChanged, formCleared } =
  writes.actions;
