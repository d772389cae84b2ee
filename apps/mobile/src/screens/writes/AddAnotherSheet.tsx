import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { describeWrite } from '../../i18n/describeWrite';
import { useI18n } from '../../i18n/I18nProvider';
import { selectPending } from '../../state/writeSelectors';
import { PendingLine } from './PendingLine';
import type { WriteState } from './useWrite';

/** Asks before a write is sent that may double an earlier one. */
export function AddAnotherSheet({ state }: Readonly<{ state: WriteState }>): ReactElement | null {
  const i18n = useI18n();
  const { t } = i18n;
  const { subject, isOpen, close } = state.question;
  const today = useAppSelector(({ clock }) => clock.today);
  const earlier = useAppSelector((root) => selectPending(root, subject?.pendingId));
  if (!subject) return null;
  const isEntry = subject.write.kind === 'entry';
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t(isEntry ? 'pending.logAnotherQuestion' : 'pending.createAnotherQuestion')}
      consequence={t('common.labelled', {
        label: t('pending.toAdd'),
        value: describeWrite(i18n, subject.write, today),
      })}
      action={t(isEntry ? 'pending.logAnother' : 'pending.createAnother')}
      isDestructive={false}
      onCancel={close}
      onConfirm={() => {
        close();
        void state.submit(subject.write, true);
      }}
    >
      {earlier && <PendingLine pending={earlier} />}
    </ConfirmSheet>
  );
}
