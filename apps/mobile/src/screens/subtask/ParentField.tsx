import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { IssueHeading } from '../layout/IssueHeading';
import { ParentSearch } from './ParentSearch';

type Props = Readonly<{
  parentKey: string;
  isLocked: boolean;
  onChange: (parentKey: string) => void;
}>;

export function ParentField({ parentKey, isLocked, onChange }: Props): ReactElement {
  const { t } = useI18n();
  if (parentKey === '') return <ParentSearch onPick={onChange} />;
  return (
    <Panel style={layout.wrappingRow}>
      <View testID="subtask-parent" style={[layout.wideEnough, layout.tightStack]}>
        <Label type="caption" tone="inkMuted">
          {t('field.parent')}
        </Label>
        <IssueHeading idOrKey={parentKey} />
      </View>
      <ActionButton
        testID="subtask-parent-change"
        look="plain"
        label={t('subtask.changeParent')}
        isDisabled={isLocked}
        onPress={() => onChange('')}
      />
    </Panel>
  );
}
