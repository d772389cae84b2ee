import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{ isBusy: boolean; onSave: () => void; onDelete: () => void }>;

export function EntryActions({ isBusy, onSave, onDelete }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <View style={layout.row}>
      <ActionButton
        testID="edit-delete"
        look="plainDestructive"
        label={t('action.delete')}
        isDisabled={isBusy}
        onPress={onDelete}
        style={layout.shrink}
      />
      <ActionButton
        testID="edit-save"
        label={t('action.save')}
        isBusy={isBusy}
        onPress={onSave}
        style={layout.grow}
      />
    </View>
  );
}
