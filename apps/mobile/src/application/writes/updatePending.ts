import { standsFor } from '../../domain/draft';
import { closed, type PendingWrite } from '../../domain/pendingWrites';
import { draftChanged } from '../../state/draft';
import { pendingChanged } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import type { UseCase } from '../useCase';

/** Changes a record as it is now, which after an `await` may not be as it was. */
export function updatePending(
  id: string,
  change: (pending: PendingWrite) => PendingWrite
): UseCase {
  return (dispatch, getState) => {
    const pending = selectPending(getState(), id);
    const changed = pending && change(pending);
    if (changed && changed !== pending) dispatch(pendingChanged(changed));
  };
}

export function closePending(id: string): UseCase {
  return (dispatch, _, { now }) => dispatch(updatePending(id, (pending) => closed(pending, now())));
}

/** A write that was saved twice stays open, since the user has yet to hear of that. */
export function closeIfSavedOnce(id: string): UseCase {
  return (dispatch, getState) => {
    if (selectPending(getState(), id)?.saved.length === 1) dispatch(closePending(id));
  };
}

/** The user gives the write up, so Home's form stops standing for it and follows the clock again. */
export function discardPending({ id, write }: PendingWrite): UseCase {
  return (dispatch, getState) => {
    const { draft } = getState();
    if (write.kind === 'entry' && standsFor(draft, write)) {
      dispatch(draftChanged({ ...draft, timeText: '', attempt: null }));
    }
    dispatch(closePending(id));
  };
}
