import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { discardPending } from '../../application/writes/updatePending';
import { removeCopy, retryPending } from '../../application/writes/retryPending';
import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layout';
import { statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { useI18n } from '../../i18n/I18nProvider';
import type { RequestState } from '../hooks/useRequest';

type Props = Readonly<{
  pending: PendingWrite;
  request: RequestState;
  isBanner: boolean;
  onRetry: (() => void) | undefined;
}>;

const CLOSE_KEYS = {
  notConfirmed: null,
  notSaved: 'action.discard',
  cannotTell: 'action.discard',
  saved: 'action.close',
  savedTwice: 'pending.keepBoth',
} as const;

/** What the user can do about a pending write in its present state. */
export function PendingActions({ pending, request, isBanner, onRetry }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const baseUrl = useAppSelector((state) => state.session.connection?.baseUrl);
  const { id, write, saved } = pending;
  const status = statusOf(pending);
  const closeKey = CLOSE_KEYS[status];
  const canRemoveCopy = status === 'savedTwice' && write.kind === 'entry';
  const link = `${baseUrl}/browse/${encodeURIComponent(saved.at(-1)?.key ?? write.issueKey)}`;

  return (
    <View style={[layout.wrappingRow, styles.actions]}>
      {closeKey && (
        <ActionButton
          testID={`pending-discard-${write.issueKey}`}
          look="plain"
          label={t(closeKey)}
          isDisabled={request.isLoading}
          onPress={() => dispatch(discardPending(pending))}
        />
      )}
      {(status === 'notConfirmed' || status === 'notSaved') && (
        <View testID={isBanner ? 'banner-retry' : undefined}>
          <ActionButton
            testID={`pending-retry-${write.issueKey}`}
            look="outlined"
            label={t('action.retry')}
            isLoading={request.isLoading}
            onPress={onRetry ?? (() => request.run(retryPending(id)))}
          />
        </View>
      )}
      {canRemoveCopy && (
        <ActionButton
          testID={`pending-remove-copy-${write.issueKey}`}
          look="outlined"
          label={t('pending.removeCopy')}
          isLoading={request.isLoading}
          onPress={() => request.run(removeCopy(pending))}
        />
      )}
      {(status === 'cannotTell' || (status === 'savedTwice' && !canRemoveCopy)) && (
        <ActionButton
          look="outlined"
          label={t('pending.openInJira')}
          onPress={() => Linking.openURL(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', maxWidth: '100%' },
});
