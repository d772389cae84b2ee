import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{ isLoading: boolean; onSave: () => void; onDelete: () => void }>;

export function EntryActions({ isLoading, onSave, onDelete }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <View style={layout.row}>
      <ActionButton
        testID="edit-delete"
        look="plainDestructive"
        label={t('action.delete')}
        isDisabled={isLoading}
        onPress={onDelete}
        style={layout.shrink}
      />
      <ActionButton
        testID="edit-save"
        label={t('action.save')}
        isLoading={isLoading}
        onPress={onSave}
        style={layout.grow}
      />
    </View>
  );
}
