import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { matchIssues } from '../../application/issues/matchIssues';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useI18n } from '../../i18n/I18nProvider';
import { selectFavoriteIds, selectRecentIds } from '../../state/issueSelectors';
import { selectRecentIssues, selectSuggestible } from '../../state/suggestionSelectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { parseIssueKey } from '../../validation/issueKey';
import { useTypingPause } from '../hooks/useTypingPause';
import { IssueHeading } from '../layout/IssueHeading';
import { useStack } from '../routes';

type Props = Readonly<{
  typed: string;
  /** The key in the field, whose title is already on show. */
  current: string;
  onPick: (issueKey: string) => void;
}>;

const SHOWN = { recent: 8, matches: 5 };

export function Suggestions({ typed, current, onPick }: Props): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const hasPaused = useTypingPause(typed);
  const palette = usePalette();
  const isBlank = typed.trim() === '';
  const candidates = useAppSelector(isBlank ? selectRecentIssues : selectSuggestible);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const recentIds = useAppSelector(selectRecentIds);

  const matches = matchIssues(candidates, typed);
  const shown = matches
    .filter(({ key }) => key !== current)
    .slice(0, isBlank ? SHOWN.recent : SHOWN.matches);
  // A whole key is looked up in Jira, and the line under it says what came of that.
  const isUnmatched = !isBlank && hasPaused && matches.length === 0 && !parseIssueKey(typed).ok;
  const rowStyle = [layout.row, styles.row, { borderColor: palette.hairline }];

  function iconOf(id: string): IconName {
    if (favoriteIds.has(id)) return 'star';
    return recentIds.includes(id) ? 'history' : 'magnify';
  }

  return (
    <View>
      {shown.map(({ id, key }) => (
        <Touchable key={id} testID={`suggest-${key}`} onPress={() => onPick(key)} style={rowStyle}>
          <AppIcon name={iconOf(id)} tone="brand" size={20} />
          <View style={layout.fill}>
            <IssueHeading idOrKey={id} isCompact />
          </View>
        </Touchable>
      ))}
      {isUnmatched && (
        <Touchable
          testID="log-no-match"
          onPress={() => stack.navigate('tabs', { screen: 'search' })}
          style={rowStyle}
        >
          <AppIcon name="magnify" tone="brand" size={20} />
          <Label type="note" tone="inkMuted" style={layout.fill}>
            {t('home.noMatch')}
          </Label>
          <AppIcon name="chevron-right" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.hair + 2, paddingHorizontal: SPACE.hair, borderBottomWidth: 1 },
});
