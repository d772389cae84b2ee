import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppDispatch } from '../../application/hooks';
import { isOpen, statusOf } from '../../domain/pendingWrites';
import type { IssueTitle } from '../../domain/types';
import { toastShown } from '../../state/toast';
import { parseSummaryForm, type SummaryForm } from '../../validation/issueForms';
import { parseSummary } from '../../validation/texts';
import { useValidatedForm, type ValidatedForm } from '../forms/useValidatedForm';
import { useWrite, type WriteState } from '../writes/useWrite';

export type SummaryEditor = Readonly<{
  form: ValidatedForm<SummaryForm, SummaryForm>;
  write: WriteState;
  /** What the field shows: the typed text, or else the issue's present title. */
  text: string;
  /** Whether the field holds text that no write has taken. */
  isEdited: boolean;
  /** A title that was refused or blocked, and that the old one has replaced in the field. */
  unsent: string | null;
  onEdit: () => void;
  /** Sends the field's text if it was edited, otherwise the unsent title. */
  save: () => void;
}>;

export function useSummaryEditor({ id, key, summary: present }: IssueTitle): SummaryEditor {
  const dispatch = useAppDispatch();
  const form = useValidatedForm<SummaryForm, SummaryForm>(
    { summary: null },
    parseSummaryForm,
    `summary ${id}`
  );
  const typed = useWatch({ control: form.control, name: 'summary' });
  const write = useWrite();
  const [unsent, setUnsent] = useState<string | null>(null);

  const { pending } = write;
  const parsed = parseSummary(typed ?? '');
  const isSent =
    pending?.write.kind === 'summary' && parsed.ok && parsed.value === pending.write.summary;
  const status = pending && statusOf(pending);
  // Once Jira's word is in, the field shows Jira's title. A failed one stays on its card.
  useEffect(() => {
    if (isSent && status !== 'notConfirmed') form.setValue('summary', null);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it runs for Jira's answers, not for keystrokes
  }, [form, pending]);

  async function send(summary: string | null): Promise<void> {
    if (summary === null || (summary === present && !(pending && isOpen(pending)))) {
      form.setValue('summary', null);
      return void dispatch(toastShown({ code: 'nothingChanged' }));
    }
    setUnsent(null);
    form.setValue('summary', summary);
    const { status: result } = await write.submit({
      kind: 'summary',
      issueKey: key,
      issueId: id,
      summary,
    });
    if (result !== 'failed') return;
    setUnsent(summary);
    form.setValue('summary', null);
  }

  return {
    form,
    write,
    text: typed ?? present,
    isEdited:
      typed !== null &&
      typed !== present &&
      !write.isLoading &&
      !(isSent && status === 'notConfirmed'),
    unsent,
    onEdit() {
      setUnsent(null);
      write.forgetRefusal();
    },
    save: () => void form.handleSubmit(({ summary }) => send(summary ?? unsent))(),
  };
}
