import {
  SHOULD_AUTOBATCH,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { AbandonedError, ProblemError, type Problem } from '../domain/problems';
import type { JiraClient, OpenJira } from '../jira/JiraClient';
import { selectDataToStore, type RootState } from '../state/root';
import type { Persistence } from '../storage/persistence';
import type { TokenStore } from '../storage/tokenStore';

/** Work in flight that a second caller joins, by name. */
export type Running = Map<string, Promise<unknown>>;

export type Services = Readonly<{
  openJira: OpenJira;
  persistence: Persistence;
  tokenStore: TokenStore;
  now: () => number;
  /** The signed-in client. It holds the token, so it stays out of the state. */
  session: { jira: JiraClient | null; running: Running; listFailures: Map<string, number> };
}>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type UseCase<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type JiraContext = Readonly<{
  jira: JiraClient;
  dispatch: AppDispatch;
  getState: () => RootState;
  now: () => number;
  running: Running;
  /** How many times in a row each issue's list has failed, by issue id. */
  listFailures: Map<string, number>;
}>;

/** `dropped`: the sign-in ended, or a later request took over. */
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

/** Once its sign-in has ended, the work can no longer change the state. */
export function withJira<Value>(
  work: (context: JiraContext) => Promise<Value>
): UseCase<Promise<Outcome<Value>>> {
  return async (anyDispatch, getState, { session, now }) => {
    const { jira, running, listFailures } = session;
    if (!jira) return DROPPED;
    const dispatch = ((action: UnknownAction) => {
      if (session.jira !== jira) throw new AbandonedError();
      return anyDispatch(action);
    }) as AppDispatch;
    const outcome = await outcomeOf(work({ jira, dispatch, getState, now, running, listFailures }));
    return session.jira === jira ? outcome : DROPPED;
  };
}

/** Starts the work, unless work of this name is in flight: then both callers get its result. */
export function shared<Value>(
  running: Running,
  name: string,
  start: () => Promise<Value>
): Promise<Value> {
  const work =
    (running.get(name) as Promise<Value> | undefined) ??
    start().finally(() => running.delete(name));
  running.set(name, work);
  return work;
}

/** The screens hear of this with the next action or turn, so a request can leave before they render. */
export function batched(action: UnknownAction): UnknownAction {
  return { ...action, meta: { [SHOULD_AUTOBATCH]: true } };
}

/** Resolves once the present state is in storage, to false if it could not be put there. */
export function persist(): UseCase<Promise<boolean>> {
  return (_, getState, { persistence }) => persistence.save(() => selectDataToStore(getState()));
}
