import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { isExpired, withClaims, type PendingWrite } from '../domain/pendingWrites';
import { signedIn } from './session';

/**
 * `resending` where the write already has a card; `overdue` after 15 seconds; `awaited` once a
 * Retry or a submit is waiting for it to end.
 */
export type RequestPhase = 'sending' | 'resending' | 'overdue' | 'awaited';

export function isOnTime(phase: RequestPhase | undefined): boolean {
  return phase === 'sending' || phase === 'resending';
}

export type WritesState = Readonly<{
  /** Oldest first. */
  pending: readonly PendingWrite[];
  /** The requests that are still open, by the id of their record. */
  requests: Readonly<Record<string, RequestPhase>>;
  isUndoing: boolean;
}>;

export const NO_WRITES: WritesState = { pending: [], requests: {}, isUndoing: false };

export const pendingChanged = createAction<PendingWrite>('writes/pendingChanged');
export const watchesExpired = createAction<number>('writes/watchesExpired');
export const requestChanged = createAction<{ id: string; phase: RequestPhase | null }>(
  'writes/requestChanged'
);
export const undoingChanged = createAction<boolean>('writes/undoingChanged');

function withRecord(all: readonly PendingWrite[], record: PendingWrite): PendingWrite[] {
  const isNew = !all.some(({ id }) => id === record.id);
  return withClaims(
    isNew ? [...all, record] : all.map((each) => (each.id === record.id ? record : each))
  );
}

export function writesReducer(state: WritesState = NO_WRITES, action: UnknownAction): WritesState {
  if (pendingChanged.match(action))
    return { ...state, pending: withRecord(state.pending, action.payload) };
  if (watchesExpired.match(action)) {
    const pending = state.pending.filter((record) => !isExpired(record, action.payload));
    return pending.length === state.pending.length ? state : { ...state, pending };
  }
  if (requestChanged.match(action)) {
    const { id, phase } = action.payload;
    const { [id]: _earlier, ...others } = state.requests;
    return { ...state, requests: phase ? { ...others, [id]: phase } : others };
  }
  if (undoingChanged.match(action)) return { ...state, isUndoing: action.payload };
  // The earlier sign-in's requests were aborted with it.
  if (signedIn.match(action)) return { ...NO_WRITES, pending: state.pending };
  return state;
}
