import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Announcement } from '../../components/Announcement';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { LIMITS } from '../../domain/limits';
import { useI18n } from '../../i18n/I18nProvider';
import { AsOfNote } from '../feedback/AsOfNote';
import type { SearchResults } from '../hooks/useIssueSearch';

type Props = Readonly<{ results: SearchResults }>;

export function ResultCount({ results }: Props): ReactElement | null {
  const { t } = useI18n();
  if (results.ids.length === 0) return null;
  const count = t('search.count', { count: Math.max(results.total, results.ids.length) });
  return (
    <Announcement message={count} cause={results} style={layout.wrappingRow}>
      <Label testID="search-count" role="heading" type="section">
        {count}
      </Label>
      {results.isCached && <AsOfNote testID="search-as-of" instant={results.foundAt} />}
    </Announcement>
  );
}

export function MoreResults({
  results,
  isLoading,
  onPress,
}: Props & Readonly<{ isLoading: boolean; onPress: () => void }>): ReactElement | null {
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
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
