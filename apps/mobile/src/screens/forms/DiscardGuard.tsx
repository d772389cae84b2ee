import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useI18n } from '../../i18n/I18nProvider';
import { useStack } from '../routes';

/** Asks before a screen that holds typed text is left. */
export function DiscardGuard({ isActive }: Readonly<{ isActive: boolean }>): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));

  const stay = (): void => setLeaving(null);
  return (
    <ConfirmSheet
      isOpen={leaving !== null}
      title={t('common.discardQuestion')}
      action={t('action.discard')}
      onCancel={stay}
      onConfirm={() => {
        stay();
        if (leaving) stack.dispatch(leaving);
      }}
    />
  );
}
