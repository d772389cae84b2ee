import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { LIMITS } from '../../domain/limits';
import { useI18n } from '../../i18n/I18nProvider';
import { AsOfNote } from '../feedback/AsOfNote';
import type { SearchResults } from '../hooks/useIssueSearch';

type Props = Readonly<{ results: SearchResults }>;

export function ResultCount({
  results,
  isStale,
}: Props & Readonly<{ isStale: boolean }>): ReactElement | null {
  const { t } = useI18n();
  if (results.issues.length === 0) return null;
  return (
    <View style={layout.wrappingRow}>
      <Label testID="search-count" role="heading" type="section">
        {t('search.count', { count: Math.max(results.total, results.issues.length) })}
      </Label>
      {isStale && <AsOfNote testID="search-as-of" instant={results.foundAt} />}
    </View>
  );
}

export function MoreResults({
  results,
  isBusy,
  onPress,
}: Props & Readonly<{ isBusy: boolean; onPress: () => void }>): ReactElement | null {
  const { t } = useI18n();
  if (results.nextAt === null) return null;
  if (results.nextAt >= LIMITS.searchResults) {
    return (
      <Label type="note" tone="inkMuted">
        {t('search.limit', { limit: LIMITS.searchResults })}
      </Label>
    );
  }
  return (
    <ActionButton
      testID="search-more"
      look="outlined"
      label={t('search.more')}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
