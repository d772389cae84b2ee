import { selectDraftDay } from '../application/logForm/editDraft';
import { logDraft } from '../application/logForm/logDraft';
import { tickClock } from '../application/session/clock';
import type { UseCase } from '../application/useCase';
import { parseLogForm } from '../validation/workForms';

/** What a tap on Home's button does, less the screen. */
export function submitDraft(): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(tickClock());
    const state = getState();
    const intent = parseLogForm({ ...state.draft, date: selectDraftDay(state) }, state.clock.today);
    if (intent.ok) await dispatch(logDraft(intent.value));
  };
}
