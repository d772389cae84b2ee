import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Label, RawText } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { clockTimeOf } from '../../domain/days';
import type { Worklog } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { IssueHeading } from '../layout/IssueHeading';

type Props = Readonly<{ entry: Worklog; onPress: (entry: Worklog) => void }>;

export const EntryCard = memo(function EntryCard({ entry, onPress }: Props): ReactElement {
  const { format } = useI18n();
  return (
    <Touchable testID={`entry-${entry.id}`} onPress={() => onPress(entry)}>
      <Panel style={layout.row}>
        <View style={[layout.fill, layout.tightStack]}>
          <IssueHeading idOrKey={entry.issueId} />
          <View style={[layout.wrappingRow, styles.times]}>
            <Label tone="inkMuted">{format.clock(clockTimeOf(entry.started))}</Label>
            <Label type="button">{format.duration(entry.timeSpentSeconds)}</Label>
          </View>
          {entry.comment !== '' && (
            <RawText type="note" tone="inkMuted" numberOfLines={6}>
              {entry.comment}
            </RawText>
          )}
        </View>
        <AppIcon name="pencil-outline" size={20} />
      </Panel>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  times: { rowGap: 0 },
});
