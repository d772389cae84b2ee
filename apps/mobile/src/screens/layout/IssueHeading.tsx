import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RawText } from '../../components/Label';
import type { IssueRef } from '../../domain/records';

type Props = Readonly<{ issue: Omit<IssueRef, 'id'> }>;

export function IssueHeading({ issue: { key, summary } }: Props): ReactElement {
  return (
    <View>
      <RawText type="caption" tone="brand">
        {key}
      </RawText>
      {summary !== '' && <RawText type="row">{summary}</RawText>}
    </View>
  );
}
