import { cameToForeground, clockTicked, readClock } from '../state/clock';
import type { UseCase } from './useCase';

/** Gives the milliseconds until the next tick is due. */
export function tickClock(): UseCase<number> {
  return (dispatch, _, { now }) => {
    const reading = readClock(now());
    dispatch(clockTicked(reading));
    return reading.minute + 60_000 - now();
  };
}

export function returnToForeground(): UseCase {
  return (dispatch) => {
    dispatch(tickClock());
    dispatch(cameToForeground());
  };
}
