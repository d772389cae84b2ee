import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { discardUnreadRows } from '../../application/session/settings';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { isRowUnread } from '../../domain/storedData';
import { useI18n } from '../../i18n/I18nProvider';

/** Says that something stored could not be read, so that its absence is not taken for a fact. */
export function UnreadDataNotice(): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { unreadRows, status } = useAppSelector((state) => state.session);
  const [isAsking, setIsAsking] = useState(false);
  if (unreadRows.length === 0) return null;
  const isNewer = unreadRows.some((row) => row.isFromNewerVersion);
  const isSignedIn = status === 'signedIn';
  const erasesAtSignIn = isRowUnread(unreadRows, 'connection');

  return (
    <>
      <Callout
        testID="unread-data"
        tone="caution"
        icon="database-outline"
        message={t(isNewer ? 'storage.newer' : 'storage.unread')}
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
          void dispatch(discardUnreadRows());
        }}
      />
    </>
  );
}
