import { nanoid } from '@reduxjs/toolkit';

import { isOpen, isUnsettled, unsentWrite, type PendingWrite } from '../../domain/pendingWrites';
import { targetOf, type Write } from '../../domain/writes';
import { toastClosed, toastShown } from '../../state/toast';
import { shared, withJira, type JiraContext, type Outcome, type UseCase } from '../useCase';
import { checkThen } from './checkThen';
import { prepareWrite } from './prepareWrite';
import { closeIfSavedOnce } from './updatePending';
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
