import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { answerQuestion } from '../../application/writes/submitWrite';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { PendingWrite } from '../../domain/pendingWrites';
import { useI18n } from '../../i18n/I18nProvider';
import { PendingLine } from './PendingLine';

/** Asks before an entry or sub-task is sent that may double another. */
export function QuestionSheet({ asker }: Readonly<{ asker?: PendingWrite }>): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const question = useAppSelector((state) => asker && state.writes.attempts[asker.id]?.question);
  // Kept while the sheet fades out.
  const [shown, setShown] = useState(question && asker && { asker, question });
  if (asker && question && shown?.question !== question) setShown({ asker, question });
  if (!shown) return null;
  const { id, write } = shown.asker;
  const isEntry = write.kind === 'entry';

  return (
    <ConfirmSheet
      isOpen={!!question}
      title={t(isEntry ? 'pending.logBothQuestion' : 'pending.createBothQuestion')}
      action={t(isEntry ? 'pending.logBoth' : 'pending.createBoth')}
      isDestructive={false}
      onCancel={() => dispatch(answerQuestion(id, 'cancel'))}
      onConfirm={() => dispatch(answerQuestion(id, 'both'))}
    >
      <PendingLine {...shown.question} />
      <PendingLine write={write} status="toAdd" />
      {shown.question.status === 'notSaved' && (
        <ActionButton
          testID="confirm-replace"
          look="tinted"
          label={t('pending.replace')}
          onPress={() => dispatch(answerQuestion(id, 'replace'))}
        />
      )}
    </ConfirmSheet>
  );
}
