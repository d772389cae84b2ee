import { useCallback, useRef, useState } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { DROPPED, type Outcome, type UseCase } from '../../application/useCase';
import type { Problem } from '../../domain/problems';

export type RequestState = Readonly<{
  isBusy: boolean;
  problem: Problem | null;
  /** A later run takes over from an earlier one, whose outcome is then `dropped`. */
  run: <Value>(useCase: UseCase<Promise<Outcome<Value>>>) => Promise<Outcome<Value>>;
  forget: () => void;
}>;

const IDLE = { isBusy: false, problem: null };

/** The progress and failure of a use case that a screen starts. */
export function useRequest(): RequestState {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<Pick<RequestState, 'isBusy' | 'problem'>>(IDLE);
  const inFlight = useRef<object[]>([]);

  const run: RequestState['run'] = useCallback(
    async (useCase) => {
      const ticket = {};
      inFlight.current.push(ticket);
      setState({ isBusy: true, problem: null });
      const outcome = await dispatch(useCase);

      // A dropped run, such as a second tap on a write, hands back to the one before it.
      if (outcome.status === 'dropped' || inFlight.current.at(-1) !== ticket) {
        inFlight.current = inFlight.current.filter((each) => each !== ticket);
        if (inFlight.current.length === 0) setState((now) => ({ ...now, isBusy: false }));
        return DROPPED;
      }
      inFlight.current = [];
      setState({ isBusy: false, problem: outcome.status === 'failed' ? outcome.problem : null });
      return outcome;
    },
    [dispatch]
  );

  const forget = useCallback(() => setState((now) => ({ ...now, problem: null })), []);
  return { ...state, run, forget };
}
