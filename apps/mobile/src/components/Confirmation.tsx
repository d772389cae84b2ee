import type { ReactElement, ReactNode } from 'react';

import { useI18n } from '../i18n/I18nProvider';
import { ActionButton } from './ActionButton';
import { Label } from './Label';

type Props = Readonly<{
  consequence?: string;
  action: string;
  isDestructive?: boolean;
  /** What the question is about. */
  children?: ReactNode;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** The body of a sheet whose title asks the question. */
export function Confirmation({
  consequence,
  action,
  isDestructive = true,
  children,
  isLoading,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useI18n();
  return (
    <>
      {children}
      {consequence && <Label tone="inkMuted">{consequence}</Label>}
      <ActionButton
        testID="confirm-yes"
        look={isDestructive ? 'destructive' : 'main'}
        label={action}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <ActionButton
        testID="confirm-no"
        isDisabled={isLoading}
        look="outlined"
        label={t('action.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
