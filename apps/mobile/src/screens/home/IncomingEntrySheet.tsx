import { useCallback, useEffect, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { fillDraft, selectHasTypedEntry } from '../../application/logForm/editDraft';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useI18n } from '../../i18n/I18nProvider';
import type { HomeProps } from '../routes';

/** Puts the route's entry into the form, and asks first if that would lose what is typed there. */
export function IncomingEntrySheet({ route, navigation }: HomeProps): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const entry = route.params?.entry;
  const mustAsk = useAppSelector((state) => !!entry && selectHasTypedEntry(state));

  const fill = useCallback(() => {
    if (!entry) return;
    navigation.setParams({ entry: undefined });
    dispatch(fillDraft(entry.draft, entry.cardId));
  }, [dispatch, navigation, entry]);
  useEffect(() => {
    if (!mustAsk) fill();
  }, [mustAsk, fill]);

  return (
    <ConfirmSheet
      isOpen={mustAsk}
      title={t('common.discardQuestion')}
      action={t('action.discard')}
      onCancel={() => navigation.setParams({ entry: undefined })}
      onConfirm={fill}
    />
  );
}
