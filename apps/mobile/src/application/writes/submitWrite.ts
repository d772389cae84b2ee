import { nanoid } from '@reduxjs/toolkit';

import { isOpen, unsentWrite, type PendingWrite } from '../../domain/pendingWrites';
import { isUnchanged, targetOf, type Write } from '../../domain/writes';
import { toastClosed, toastShown } from '../../state/toast';
import { pendingChanged } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import { shared, withJira, type JiraContext, type Outcome, type UseCase } from '../useCase';
import { checkThen, isUnsettled } from './checkThen';
import { prepareWrite } from './prepareWrite';
import { closeIfSavedOnce } from './records';
import { sendTracked } from './sendTracked';

/** The record that holds the write's outcome, or the one that the user must be asked about. */
export type Submitted = Readonly<{ pendingId: string; needsAnswer: boolean }>;
export type SubmitOutcome = Outcome<Submitted>;

async function submit(
  context: JiraContext,
  write: Write,
  isConfirmed: boolean
): Promise<Submitted> {
  const { dispatch, getState, now } = context;
  const before = getState().writes.pending;
  // A write that is saved during this submit still counts, although its record closes.
  const doneIds = before
    .filter((each) => !isOpen(each) && each.saved.length > 0)
    .map(({ id }) => id);
  const related = (): PendingWrite[] =>
    getState().writes.pending.filter(
      (each) =>
        targetOf(each.write) === targetOf(write) &&
        (isOpen(each) || isUnsettled(each) || (each.saved.length > 0 && !doneIds.includes(each.id)))
    );

  dispatch(toastClosed());
  const prepared = await prepareWrite(context, write);
  return checkThen(context, write, { related, isConfirmed }, async (plan) => {
    if (plan.action === 'ask') return { pendingId: plan.pending.id, needsAnswer: true };
    for (const each of getState().writes.pending) {
      if (each.write.kind === write.kind && isOpen(each)) dispatch(closeIfSavedOnce(each.id));
    }
    if (plan.action === 'report') {
      if (write.kind === 'entry') dispatch(toastShown({ code: 'alreadyLogged', write }));
      return { pendingId: plan.pending.id, needsAnswer: false };
    }

    const record = plan.replacing ?? unsentWrite(nanoid(), write, now());
    await sendTracked(context, record, write, prepared);
    return { pendingId: record.id, needsAnswer: false };
  });
}

/** Every write starts here. A second tap joins the first, and `isConfirmed` answers its question. */
export function submitWrite(write: Write, isConfirmed = false): UseCase<Promise<SubmitOutcome>> {
  return withJira((context) =>
    shared(context.running, `submit ${JSON.stringify(write)}`, () =>
      submit(context, write, isConfirmed)
    )
  );
}

/** For a user who left before the result: a failed write gets a card, so that its text is kept. */
export function tellAbsentUser(write: Write, outcome: SubmitOutcome): UseCase {
  return (dispatch, getState, { now }) => {
    if (outcome.status === 'dropped') return;
    const pending =
      outcome.status === 'done' && !outcome.value.needsAnswer
        ? selectPending(getState(), outcome.value.pendingId)
        : undefined;
    if (pending?.saved.length) {
      // An open record keeps the form from making the same sub-task again.
      if (write.kind === 'subtask') dispatch(pendingChanged({ ...pending, closedAt: null }));
      return;
    }
    const isOnCard = getState().writes.pending.some(
      (each) =>
        isOpen(each) && targetOf(each.write) === targetOf(write) && isUnchanged(each.write, write)
    );
    const problem = outcome.status === 'failed' ? outcome.problem : null;
    if (!isOnCard) dispatch(pendingChanged({ ...unsentWrite(nanoid(), write, now()), problem }));
    dispatch(toastShown({ code: 'needsAttention', write }));
  };
}
