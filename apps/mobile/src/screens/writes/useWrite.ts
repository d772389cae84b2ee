import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { submitForm } from '../../application/writes/submitWrite';
import { editForm } from '../../application/writes/updatePending';
import type { PendingWrite } from '../../domain/pendingWrites';
import type { FormName, Write } from '../../domain/writes';
import { formChanged } from '../../state/writes';
import { selectIsSending, selectPending, selectTied } from '../../state/writeSelectors';

export type WriteState = Readonly<{
  /** The record that holds what the form shows. */
  tied: PendingWrite | undefined;
  isSending: boolean;
  submit: (write: Write) => void;
  onEdit: () => void;
}>;

/**
 * For a form that keeps its own text. `onCleared` must empty it: the record that it was tied to
 * is saved, discarded, or left to its card.
 */
export function useWrite(
  form: FormName,
  onCleared: (pending: PendingWrite) => void,
  isOpen = true
): WriteState {
  const { dispatch, getState, subscribe } = useAppStore();
  const clear = useEffectEvent(onCleared);
  const tiedId = useRef<string>(undefined);
  useEffect(() => {
    if (!isOpen) return undefined;
    dispatch(formChanged({ form, last: null }));
    // Not an effect of the render: a 401 clears the form and unmounts it in one go.
    const unsubscribe = subscribe(() => {
      const cleared = !getState().writes.forms[form] && selectPending(getState(), tiedId.current);
      tiedId.current = selectTied(getState(), form)?.id;
      if (cleared) clear(cleared);
    });
    return () => {
      unsubscribe();
      tiedId.current = undefined;
      dispatch(formChanged({ form }));
    };
  }, [dispatch, getState, subscribe, form, isOpen]);

  return {
    tied: useAppSelector((state) => selectTied(state, form)),
    isSending: useAppSelector((state) => selectIsSending(state, form)),
    submit(write) {
      Keyboard.dismiss();
      void dispatch(submitForm(write));
      // Subscribers hear of a submit a turn later, when the tie may have ended.
      tiedId.current = selectTied(getState(), form)?.id;
    },
    onEdit: () => dispatch(editForm(form)),
  };
}
