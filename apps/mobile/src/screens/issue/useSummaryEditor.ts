import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppStore } from '../../application/hooks';
import { clearForm, closePending } from '../../application/writes/updatePending';
import { isUnsettled, statusOf, type PendingWrite } from '../../domain/pendingWrites';
import type { IssueTitle } from '../../domain/types';
import { toastShown } from '../../state/toast';
import { selectCards } from '../../state/writeSelectors';
import { parseSummaryForm, type SummaryForm } from '../../validation/issueForms';
import { useValidatedForm, type ValidatedForm } from '../forms/useValidatedForm';
import { useWrite } from '../writes/useWrite';

export type SummaryEditor = Readonly<{
  form: ValidatedForm<SummaryForm, SummaryForm>;
  /** What the field shows: the typed text, or else the issue's present title. */
  text: string;
  /** Whether the field holds text that was never submitted. */
  hasTyped: boolean;
  isSending: boolean;
  isOwn: (pending: PendingWrite) => boolean;
  onEdit: () => void;
  save: () => void;
}>;

export function useSummaryEditor({ id, key, summary: present }: IssueTitle): SummaryEditor {
  const { dispatch, getState } = useAppStore();
  const form = useValidatedForm<SummaryForm, SummaryForm>(
    { summary: null },
    parseSummaryForm,
    `summary ${id}`
  );
  const typed = useWatch({ control: form.control, name: 'summary' });
  const showPresent = (): void => form.setValue('summary', null);
  const { tied, isSending, submit, onEdit } = useWrite('summary', showPresent);
  const isOwn = ({ write, issueId }: PendingWrite): boolean =>
    write.kind === 'summary' && issueId === id;

  // The old title comes back once the new one is known not to be saved, which is left to its card.
  const hasFailed = !!tied && !isSending && statusOf(tied) === 'notSaved';
  useEffect(() => {
    if (hasFailed) dispatch(clearForm('summary'));
  }, [dispatch, hasFailed]);

  function send({ summary }: SummaryForm): void {
    // After a lost reply, Jira may hold another title than the one shown.
    const isInDoubt = getState().writes.pending.filter(isOwn).some(isUnsettled);
    if (summary !== null && (summary !== present || isInDoubt)) {
      return submit({ kind: 'summary', issueKey: key, summary, previous: present });
    }
    showPresent();
    dispatch(toastShown({ code: 'nothingChanged' }));
  }

  return {
    form,
    text: typed ?? present,
    hasTyped: (typed ?? present) !== present && !tied,
    isSending,
    isOwn,
    onEdit() {
      onEdit();
      for (const card of selectCards(getState()).filter(isOwn)) dispatch(closePending(card.id));
    },
    save: () => void form.handleSubmit(send)(),
  };
}
