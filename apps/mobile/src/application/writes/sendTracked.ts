import { leavesWriteInDoubt, ProblemError } from '../../domain/problems';
import type { Unconfirmed } from '../../domain/unconfirmed';
import {
  unconfirmedChanged,
  writeEnded,
  writeLeftInDoubt,
  writeStarted,
  type WriteKind,
} from '../../state/writes';
import {
  DROPPED,
  persist,
  withJira,
  type JiraContext,
  type Outcome,
  type UseCase,
} from '../useCase';

/** Makes a second tap do nothing while the first is running. */
export function oneAtATime<Value>(
  kind: WriteKind,
  useCase: UseCase<Promise<Outcome<Value>>>
): UseCase<Promise<Outcome<Value>>> {
  return async (dispatch, getState) => {
    if (getState().writes.running[kind]) return DROPPED;
    dispatch(writeStarted(kind));
    let outcome: Outcome<Value> | undefined;
    try {
      outcome = await dispatch(useCase);
      return outcome;
    } finally {
      // The next sign-in clears the flag itself, and a later write may own it by now.
      if (outcome?.status !== 'dropped') dispatch(writeEnded(kind));
    }
  };
}

/** Every write to Jira runs through this. None is repeated without a tap. */
export function writeToJira<Value>(
  kind: WriteKind,
  work: (context: JiraContext) => Promise<Value>
): UseCase<Promise<Outcome<Value>>> {
  return oneAtATime<Value>(kind, async (dispatch) => {
    const outcome = await dispatch(withJira(work));
    if (outcome.status === 'failed' && leavesWriteInDoubt(outcome.problem)) {
      dispatch(writeLeftInDoubt());
    }
    return outcome;
  });
}

/**
 * Sends a write that a repeat would double. Its note is in storage before the request leaves,
 * and stays until Jira has given a definite answer or a check has found what it made.
 */
export async function sendTracked<Kind extends keyof Unconfirmed, Made>(
  { dispatch }: JiraContext,
  kind: Kind,
  note: NonNullable<Unconfirmed[Kind]>,
  steps: Readonly<{ send: () => Promise<Made>; keep?: (made: Made) => void }>
): Promise<Made> {
  dispatch(unconfirmedChanged({ [kind]: note }));
  await dispatch(persist());
  try {
    const made = await steps.send();
    steps.keep?.(made);
    dispatch(unconfirmedChanged({ [kind]: null }));
    return made;
  } catch (error) {
    if (error instanceof ProblemError && !leavesWriteInDoubt(error.problem)) {
      dispatch(unconfirmedChanged({ [kind]: null }));
    }
    throw error;
  }
}
