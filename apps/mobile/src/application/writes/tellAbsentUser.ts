import { nanoid } from '@reduxjs/toolkit';

import { isOpen, unsentWrite } from '../../domain/pendingWrites';
import { isAddition, isSameIntent, isUnchanged, targetOf, type Write } from '../../domain/writes';
import { toastShown } from '../../state/toast';
import { pendingChanged } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import type { UseCase } from '../useCase';
import type { SubmitOutcome } from './submitWrite';

/** Puts a write that did not get through on a card. Two cards for one addition could double it. */
function keepOnCard(write: Write, outcome: SubmitOutcome): UseCase {
  return (dispatch, getState, { now }) => {
    const isSame = isAddition(write) ? isSameIntent : isUnchanged;
    const card = getState().writes.pending.find(
      (each) =>
        isOpen(each) && targetOf(each.write) === targetOf(write) && isSame(each.write, write)
    );
    const problem = outcome.status === 'failed' ? outcome.problem : null;
    if (!card) dispatch(pendingChanged({ ...unsentWrite(nanoid(), write, now()), problem }));
    else if (card.saved.length === 0) dispatch(pendingChanged({ ...card, write }));
  };
}

/** For a write whose form is gone: the user left it, or a rejected token closed it. */
export function tellAbsentUser(write: Write, outcome: SubmitOutcome): UseCase {
  return (dispatch, getState) => {
    if (outcome.status === 'dropped') {
      if (getState().session.status === 'tokenRejected') dispatch(keepOnCard(write, outcome));
      return;
    }
    const isSent = outcome.status === 'done' && !outcome.value.needsAnswer;
    if (isSent && selectPending(getState(), outcome.value.pendingId)?.saved.length) return;
    dispatch(keepOnCard(write, outcome));
    dispatch(toastShown({ code: 'needsAttention', write }));
  };
}
