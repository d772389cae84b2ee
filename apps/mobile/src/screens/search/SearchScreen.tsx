import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import type { Issue } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useIssueSearch } from '../hooks/useIssueSearch';
import { useStack } from '../routes';
import { ResultCard } from './ResultCard';
import { MoreResults, ResultCount } from './ResultEdges';
import { SearchFields } from './SearchFields';

function renderResult({ item }: Readonly<{ item: Issue }>): ReactElement {
  return <ResultCard found={item} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const { results, isBusy, problem, search, retry } = useIssueSearch();

  return (
    <Page
      holdsList
      title={t('search.title')}
      action={
        <IconButton
          testID="search-new-subtask"
          icon="plus"
          label={t('subtask.title')}
          onPress={() => stack.navigate('subtask', {})}
        />
      }
      banner={<ProblemBanner problem={problem} onRetry={retry} />}
    >
      <FlatList
        data={results?.issues}
        keyExtractor={(issue) => issue.id}
        renderItem={renderResult}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        ListHeaderComponentStyle={layout.stack}
        ListHeaderComponent={
          <>
            <SearchFields onSearch={search} />
            {results && <ResultCount results={results} isStale={problem !== null} />}
          </>
        }
        ListEmptyComponent={
          problem ? null : (
            <EmptyState
              icon="magnify"
              isLoading={isBusy}
              message={t(results ? 'search.empty' : 'search.prompt')}
            />
          )
        }
        ListFooterComponent={
          results && (
            <MoreResults
              results={results}
              isBusy={isBusy}
              onPress={() => search(results.query, results)}
            />
          )
        }
      />
    </Page>
  );
}
