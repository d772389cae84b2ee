import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { AbandonedError, ProblemError, type Problem } from '../domain/problems';
import type { JiraClient, OpenJira } from '../jira/JiraClient';
import { selectStoredData, type RootState } from '../state/root';
import type { Persistence } from '../storage/persistence';
import type { TokenStore } from '../storage/tokenStore';

export type Services = Readonly<{
  openJira: OpenJira;
  persistence: Persistence;
  tokenStore: TokenStore;
  now: () => number;
  /** The signed-in client. It holds the token, so it stays out of the state. */
  session: { jira: JiraClient | null };
}>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type UseCase<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type JiraContext = Readonly<{
  jira: JiraClient;
  dispatch: AppDispatch;
  getState: () => RootState;
  now: () => number;
}>;

/** `dropped`: the sign-in ended, or the same write was already running. */
export type Outcome<Value> =
  | Readonly<{ status: 'done'; value: Value }>
  | Readonly<{ status: 'failed'; problem: Problem }>
  | Readonly<{ status: 'dropped' }>;

export const DROPPED: Outcome<never> = { status: 'dropped' };

export async function outcomeOf<Value>(work: Promise<Value>): Promise<Outcome<Value>> {
  try {
    return { status: 'done', value: await work };
  } catch (error) {
    if (error instanceof ProblemError) return { status: 'failed', problem: error.problem };
    if (error instanceof AbandonedError) return DROPPED;
    throw error;
  }
}

export function withJira<Value>(
  work: (context: JiraContext) => Promise<Value>
): UseCase<Promise<Outcome<Value>>> {
  return async (dispatch, getState, { session, now }) => {
    const { jira } = session;
    if (!jira) return DROPPED;
    const outcome = await outcomeOf(work({ jira, dispatch, getState, now }));
    return session.jira === jira ? outcome : DROPPED;
  };
}

/** Resolves once the present state is in storage, to false if it could not be put there. */
export function persist(): UseCase<Promise<boolean>> {
  return (_, getState, { persistence }) => persistence.save(() => selectStoredData(getState()));
}
