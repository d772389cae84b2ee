import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { submitWrite, type SubmitOutcome } from '../../application/writes/submitWrite';
import { tellAbsentUser } from '../../application/writes/tellAbsentUser';
import type { PendingWrite } from '../../domain/pendingWrites';
import type { Write } from '../../domain/writes';
import { selectPending } from '../../state/writeSelectors';
import { useRequest, type RequestState } from '../hooks/useRequest';
import { useSheet, type SheetState } from '../hooks/useSheet';

/** A write that waits for a yes, and the earlier one that it may double. */
export type Question = Readonly<{ write: Write; pendingId: string }>;

export type WriteState = Omit<RequestState, 'run'> &
  Readonly<{
    submit: (write: Write, isConfirmed?: boolean) => Promise<SubmitOutcome>;
    question: SheetState<Question>;
    /** The record of this form's last write, once that has left the phone. */
    pending: PendingWrite | undefined;
  }>;

type Options = Readonly<{
  /** Also called when a late answer, a check or a Retry settles the write. */
  onSaved?: (pending: PendingWrite) => void;
  /** False while the form is in a closed sheet. */
  isShown?: boolean;
}>;

/** Sends a form's writes. If the user leaves before the result, it reaches them anyway. */
export function useWrite({ onSaved, isShown = true }: Options = {}): WriteState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run, ...request } = useRequest();
  const question = useSheet<Question>();
  const [pendingId, setPendingId] = useState<string>();
  const pending = useAppSelector((state) => selectPending(state, pendingId));

  const isPresent = useRef(false);
  useEffect(() => {
    isPresent.current = isShown;
    return () => void (isPresent.current = false);
  }, [isShown]);

  const savedId = pending?.saved[0]?.id;
  const reportSaved = useEffectEvent(() => pending && onSaved?.(pending));
  useEffect(() => {
    if (savedId) reportSaved();
  }, [savedId]);

  async function submit(write: Write, isConfirmed = false): Promise<SubmitOutcome> {
    Keyboard.dismiss();
    const outcome = await run(submitWrite(write, isConfirmed));
    const isHere = isPresent.current && navigation.isFocused();
    if (!isHere || outcome.status === 'dropped') dispatch(tellAbsentUser(write, outcome));
    if (outcome.status !== 'done') return outcome;
    if (!outcome.value.needsAnswer) setPendingId(outcome.value.pendingId);
    else if (isHere) question.open({ write, pendingId: outcome.value.pendingId });
    return outcome;
  }

  return { ...request, submit, question, pending };
}
