import { afterLog } from '../../domain/draft';
import { withoutDeleted } from '../../domain/pendingCheck';
import { isAddition, type Write } from '../../domain/writes';
import { draftChanged } from '../../state/draft';
import { toastShown } from '../../state/toast';
import type { UseCase } from '../useCase';
import { closePending, updatePending } from './updatePending';

const SAVED_NOTICES = {
  edit: 'entrySaved',
  delete: 'entryDeleted',
  summary: 'summarySaved',
} as const;

/** Brings Home's form, the toast and the other records into line with a write that Jira has. */
export function afterSaved(id: string, write: Write): UseCase {
  return (dispatch, getState, { now }) => {
    const { draft, clock } = getState();
    if (write.kind === 'entry') dispatch(draftChanged(afterLog(draft, write, clock.today)));
    if (isAddition(write)) return;
    dispatch(closePending(id));
    dispatch(toastShown({ code: SAVED_NOTICES[write.kind] }));
    if (write.kind !== 'delete') return;
    const isDeleted = (itemId: string): boolean => itemId === write.entry.id;
    for (const other of getState().writes.pending) {
      dispatch(updatePending(other.id, (pending) => withoutDeleted(pending, isDeleted, now())));
    }
  };
}
