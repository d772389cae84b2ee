import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { removeCopy, retryPending } from '../../application/writes/submitWrite';
import { closePending } from '../../application/writes/updatePending';
import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layout';
import { draftOf } from '../../domain/draft';
import { canRetry, statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { useI18n } from '../../i18n/I18nProvider';
import { useEditOnHome } from '../hooks/useEditOnHome';

type Props = Readonly<{ pending: PendingWrite; isLoading: boolean; isBanner: boolean }>;

const CLOSE_KEYS = {
  notConfirmed: null,
  notSaved: 'action.discard',
  cannotTell: 'action.discard',
  saved: 'action.close',
  savedTwice: 'pending.keepBoth',
} as const;

/** What the user can do about a record in its present state. */
export function PendingActions({ pending, isLoading, isBanner }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const editOnHome = useEditOnHome();
  const { id, write, saved, problem } = pending;
  const baseUrl = useAppSelector((state) => state.session.connection?.baseUrl);
  // Beside the corrected text, Retry would seem to send that. The form's own button checks first.
  const isCorrected = useAppSelector(
    ({ writes: { forms } }) => forms.subtask?.id === id && !forms.subtask.isTied
  );
  const status = statusOf(pending);
  const closeKey = CLOSE_KEYS[status];
  const canRemoveCopy =
    status === 'savedTwice' && write.kind === 'entry' && problem?.code !== 'changed';
  const link = `${baseUrl}/browse/${encodeURIComponent(saved.at(-1)?.key ?? write.issueKey)}`;
  const idOf = (action: string): string => `pending-${action}-${write.issueKey}`;
  const minor = { look: 'plain', isDisabled: isLoading } as const;
  const main = { look: 'outlined', isLoading } as const;

  return (
    <View style={[layout.wrappingRow, styles.actions]}>
      {closeKey && (
        <ActionButton
          {...minor}
          testID={idOf('discard')}
          label={t(closeKey)}
          onPress={() => dispatch(closePending(id))}
        />
      )}
      {status === 'notSaved' && write.kind === 'entry' && (
        <ActionButton
          {...minor}
          testID={idOf('edit')}
          label={t('action.edit')}
          onPress={() => editOnHome(draftOf(write.issueKey, write.work), id)}
        />
      )}
      {canRetry(pending) && !isCorrected && (
        <View testID={isBanner ? 'banner-retry' : undefined}>
          <ActionButton
            {...main}
            testID={idOf('retry')}
            label={t('action.retry')}
            onPress={() => dispatch(retryPending(id))}
          />
        </View>
      )}
      {canRemoveCopy && (
        <ActionButton
          {...main}
          testID={idOf('remove-copy')}
          label={t('pending.removeCopy')}
          onPress={() => dispatch(removeCopy(id))}
        />
      )}
      {(status === 'cannotTell' || (status === 'savedTwice' && !canRemoveCopy)) && (
        <ActionButton
          {...main}
          label={t('pending.openInJira')}
          onPress={() => Linking.openURL(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', columnGap: 0, maxWidth: '100%' },
});
