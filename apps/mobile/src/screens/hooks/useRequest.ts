import { useCallback, useRef, useState } from 'react';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { DROPPED, type Outcome, type UseCase } from '../../application/useCase';
import { isWorthRetrying, type Problem } from '../../domain/problems';
import { toastClosed } from '../../state/toast';

export type RequestState = Readonly<{
  isLoading: boolean;
  /** A passing problem goes as soon as Jira answers any request. */
  problem: Problem | null;
  /** A later run takes over from an earlier one, whose outcome is then `dropped`. */
  run: <Value>(useCase: UseCase<Promise<Outcome<Value>>>) => Promise<Outcome<Value>>;
  forget: () => void;
  /** For an edit of the input. A passing problem is not about the input, so its Retry stays. */
  forgetRefusal: () => void;
}>;

type Failure = Readonly<{ problem: Problem; recoveries: number }>;

/** The progress and failure of a read, or of signing in. A write has its record for this. */
export function useRequest(): RequestState {
  const { dispatch, getState } = useAppStore();
  const [isLoading, setIsLoading] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const lastRun = useRef(0);

  const run: RequestState['run'] = useCallback(
    async (useCase) => {
      const thisRun = (lastRun.current += 1);
      setIsLoading(true);
      setFailure(null);
      const outcome = await dispatch(useCase);
      if (lastRun.current !== thisRun) return DROPPED;
      setIsLoading(false);
      if (outcome.status === 'failed') {
        setFailure({ problem: outcome.problem, recoveries: getState().contact.recoveries });
        dispatch(toastClosed());
      }
      return outcome;
    },
    [dispatch, getState]
  );

  const hasPassed = useAppSelector(
    ({ contact }) =>
      !!failure && isWorthRetrying(failure.problem) && contact.recoveries !== failure.recoveries
  );
  const forget = useCallback(() => setFailure(null), []);
  const forgetRefusal = useCallback(
    () => setFailure((last) => (last && isWorthRetrying(last.problem) ? last : null)),
    []
  );
  return {
    isLoading,
    problem: failure && !hasPassed ? failure.problem : null,
    run,
    forget,
    forgetRefusal,
  };
}
