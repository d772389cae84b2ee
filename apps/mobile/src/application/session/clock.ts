import { refreshTimeZone } from '../../domain/timeZone';
import { cameToForeground, clockTicked, readClock } from '../../state/clock';
import type { UseCase } from '../useCase';
import { clearForms } from '../writes/updatePending';

/** Reads the phone's clock and zone. Gives the milliseconds until the next tick is due. */
export function tickClock(): UseCase<number> {
  return (dispatch, getState, { now }) => {
    refreshTimeZone();
    const reading = readClock(now());
    if (reading.today !== getState().clock.today) dispatch(clearForms());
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
