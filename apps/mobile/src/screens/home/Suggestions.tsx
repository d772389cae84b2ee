import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { matchIssues } from '../../application/issues/matchIssues';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { LIMITS } from '../../domain/limits';
import { selectFavoriteIds, selectRecentIds } from '../../state/issueSelectors';
import { selectRecentIssues, selectSuggestible } from '../../state/suggestionSelectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { IssueHeading } from '../layout/IssueHeading';

type Props = Readonly<{
  typed: string;
  /** The key in the field, whose title is already on show. */
  current: string;
  onPick: (issueKey: string) => void;
}>;

const SHOWN = { recent: 8, matches: 5 };

export function Suggestions({ typed, current, onPick }: Props): ReactElement {
  const palette = usePalette();
  const isBlank = typed.trim() === '';
  const candidates = useAppSelector(isBlank ? selectRecentIssues : selectSuggestible);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const recentIds = useAppSelector(selectRecentIds);

  const matches = typed.length > LIMITS.pastedLink ? [] : matchIssues(candidates, typed);
  const shown = matches
    .filter(({ key }) => key !== current)
    .slice(0, isBlank ? SHOWN.recent : SHOWN.matches);

  function iconOf(id: string): IconName {
    if (favoriteIds.has(id)) return 'star';
    return recentIds.includes(id) ? 'history' : 'magnify';
  }

  return (
    <View>
      {shown.map(({ id, key }) => (
        <Touchable
          key={id}
          testID={`suggest-${key}`}
          onPress={() => onPick(key)}
          style={[layout.row, styles.row, { borderColor: palette.hairline }]}
        >
          <AppIcon name={iconOf(id)} tone="brand" size={20} />
          <View style={layout.fill}>
            <IssueHeading idOrKey={id} isCompact />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.hair + 2, paddingHorizontal: SPACE.hair, borderBottomWidth: 1 },
});
