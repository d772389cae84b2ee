import type { ReactElement } from 'react';

import { useI18n } from '../i18n/I18nProvider';
import { ActionButton } from './ActionButton';
import { Label } from './Label';

type Props = Readonly<{
  consequence?: string;
  action: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** The body of a sheet whose title asks the question. */
export function Confirmation({
  consequence,
  action,
  isBusy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useI18n();
  return (
    <>
      {consequence && <Label tone="inkMuted">{consequence}</Label>}
      <ActionButton
        testID="confirm-yes"
        look="destructive"
        label={action}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <ActionButton
        testID="confirm-no"
        isDisabled={isBusy}
        look="outlined"
        label={t('action.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
