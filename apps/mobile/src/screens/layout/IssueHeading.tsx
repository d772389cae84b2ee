import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { RawText } from '../../components/Label';
import { selectTitle } from '../../state/issueSelectors';

type Props = Readonly<{ idOrKey: string; isCompact?: boolean }>;

/** An issue's key over its title, as the app knows them now. */
export function IssueHeading({ idOrKey, isCompact = false }: Props): ReactElement {
  const title = useAppSelector((state) => selectTitle(state, idOrKey));
  return (
    <View>
      <RawText type="caption" tone="brand">
        {title?.key ?? idOrKey}
      </RawText>
      {!!title?.summary && (
        <RawText type={isCompact ? 'note' : 'row'} numberOfLines={isCompact ? 2 : undefined}>
          {title.summary}
        </RawText>
      )}
    </View>
  );
}
