import { attemptEntry, selectDraftDay } from '../application/logForm/editDraft';
import { tickClock } from '../application/session/clock';
import type { UseCase } from '../application/useCase';
import { submitWrite, type SubmitOutcome } from '../application/writes/submitWrite';
import { parseLogForm } from '../validation/workForms';

/** What a tap on Home's button does, less the screen. Null where the form is refused. */
export function submitDraft(isConfirmed = false): UseCase<Promise<SubmitOutcome | null>> {
  return async (dispatch, getState) => {
    dispatch(tickClock());
    const state = getState();
    const intent = parseLogForm({ ...state.draft, date: selectDraftDay(state) }, state.clock.today);
    return intent.ok
      ? dispatch(submitWrite(dispatch(attemptEntry(intent.value)), isConfirmed))
      : null;
  };
}
