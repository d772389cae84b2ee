import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { signOut } from '../../application/session/signIn';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Label } from '../../components/Label';
import { isClosed, statusOf } from '../../domain/pendingWrites';
import { useI18n } from '../../i18n/I18nProvider';
import { PendingLine } from '../writes/PendingLine';

type Props = Readonly<{ isOpen: boolean; onClose: () => void; onSignOut?: () => void }>;

export function SignOutSheet({ isOpen, onClose, onSignOut }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const unfinished = useAppSelector((state) => state.writes.pending).filter(
    (pending) => !isClosed(pending) && statusOf(pending) !== 'saved'
  );
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('settings.signOutQuestion')}
      consequence={t('settings.signOutHint')}
      action={t('settings.signOut')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onSignOut?.();
        void dispatch(signOut());
      }}
    >
      {unfinished.length > 0 && <Label tone="caution">{t('settings.signOutPending')}</Label>}
      {unfinished.map((pending) => (
        <PendingLine key={pending.id} write={pending.write} status={statusOf(pending)} />
      ))}
    </ConfirmSheet>
  );
}
