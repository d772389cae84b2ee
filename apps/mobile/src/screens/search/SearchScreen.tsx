import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BlankState } from '../../components/BlankState';
import { GlyphButton } from '../../components/GlyphButton';
import { layout } from '../../components/layout';
import type { Issue } from '../../domain/records';
import { useWording } from '../../i18n/WordingProvider';
import { Page } from '../parts/Page';
import { ProblemBanner } from '../parts/ProblemBanner';
import { useIssueSearch } from '../parts/useIssueSearch';
import { useStack } from '../routes';
import { ResultCard } from './ResultCard';
import { MoreResults, ResultCount } from './ResultEdges';
import { SearchFields } from './SearchFields';

function renderResult({ item }: Readonly<{ item: Issue }>): ReactElement {
  return <ResultCard found={item} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useWording();
  const stack = useStack();
  const { results, isBusy, problem, search, retry } = useIssueSearch();

  return (
    <Page
      holdsList
      title={t('search.title')}
      action={
        <GlyphButton
          testID="search-new-subtask"
          glyph="plus"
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
            <BlankState
              glyph="magnify"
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
