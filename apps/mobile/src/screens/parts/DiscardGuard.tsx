import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Confirmation } from '../../components/Confirmation';
import { Sheet } from '../../components/Sheet';
import { useWording } from '../../i18n/WordingProvider';
import { useStack } from '../routes';

/** Asks before a screen that holds typed text is left. */
export function DiscardGuard({ isActive }: Readonly<{ isActive: boolean }>): ReactElement | null {
  const { t } = useWording();
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = (): void => setLeaving(null);
  return (
    <Sheet title={t('common.discardQuestion')} onClose={stay}>
      <Confirmation
        action={t('action.discard')}
        onCancel={stay}
        onConfirm={() => {
          stay();
          stack.dispatch(leaving);
        }}
      />
    </Sheet>
  );
}
