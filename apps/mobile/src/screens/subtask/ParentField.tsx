import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { selectKnownSummary } from '../../state/issueSelectors';
import { IssueHeading } from '../layout/IssueHeading';
import { ParentSearch } from './ParentSearch';

type Props = Readonly<{ parentKey: string; onChange: (parentKey: string) => void }>;

export function ParentField({ parentKey, onChange }: Props): ReactElement {
  const { t } = useI18n();
  const summary = useAppSelector((state) => selectKnownSummary(state, parentKey) ?? '');
  if (parentKey === '') return <ParentSearch onPick={onChange} />;
  return (
    <Panel style={layout.row}>
      <View testID="subtask-parent" style={[layout.fill, layout.tightStack]}>
        <Label type="caption" tone="inkMuted">
          {t('field.parent')}
        </Label>
        <IssueHeading issue={{ key: parentKey, summary }} />
      </View>
      <ActionButton
        testID="subtask-parent-change"
        look="plain"
        label={t('subtask.changeParent')}
        onPress={() => onChange('')}
      />
    </Panel>
  );
}
