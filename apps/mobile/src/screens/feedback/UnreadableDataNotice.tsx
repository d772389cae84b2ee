import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { discardUnreadableRows } from '../../application/session/settings';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { isRowUnreadable } from '../../domain/storedData';
import { useI18n } from '../../i18n/I18nProvider';

/** Says that something stored could not be read, so that its absence is not taken for a fact. */
export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { unreadableRows, status } = useAppSelector((state) => state.session);
  const [isAsking, setIsAsking] = useState(false);
  if (unreadableRows.length === 0) return null;
  const isNewer = unreadableRows.some((row) => row.isFromNewerVersion);
  const isSignedIn = status === 'signedIn';
  const erasesAtSignIn = isRowUnreadable(unreadableRows, 'connection');

  return (
    <>
      <Callout
        testID="unread-data"
        tone="caution"
        icon="database-outline"
        message={t(isNewer ? 'storage.newer' : 'storage.unreadable')}
        notes={[t(erasesAtSignIn ? 'storage.erasedAtSignIn' : 'storage.mayBeMissing')]}
        action={
          isSignedIn && (
            <ActionButton
              look="outlined"
              label={t('action.discard')}
              onPress={() => setIsAsking(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={isAsking}
        title={t('storage.discardQuestion')}
        action={t('action.discard')}
        onCancel={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          void dispatch(discardUnreadableRows());
        }}
      />
    </>
  );
}
