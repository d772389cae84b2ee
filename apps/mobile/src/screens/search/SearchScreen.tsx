import { useScrollToTop } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useRef, type ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { useAppStore } from '../../application/hooks';
import { Announcement } from '../../components/Announcement';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';
import { parseSearchForm } from '../../validation/issueForms';
import { useValidatedForm } from '../forms/useValidatedForm';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useIssueSearch } from '../hooks/useIssueSearch';
import { useStack } from '../routes';
import { ResultCard } from './ResultCard';
import { MoreResults, ResultCount } from './ResultEdges';
import { SearchFields } from './SearchFields';

function renderResult({ item }: Readonly<{ item: string }>): ReactElement {
  return <ResultCard id={item} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const { getState } = useAppStore();
  const blank = { keyword: '', manager: getState().preferences.manager, storiesOnly: false };
  const form = useValidatedForm(blank, parseSearchForm, 'search');
  const { results, isLoading, problem, search, forgetRefusal } = useIssueSearch();
  const list = useRef<FlatList<string>>(null);
  useScrollToTop(list);

  /** `resumes` keeps the pages already shown, if the form still asks the same. */
  function submit(resumes = false): void {
    void form.handleSubmit((query) => {
      Keyboard.dismiss();
      const hasMore = resumes && results?.nextAt && isEqual(results.query, query);
      return search(query, hasMore ? results : undefined);
    })();
  }

  const emptyText = t(results?.isCached ? 'search.emptyOffline' : 'search.empty');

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
      banner={<ProblemBanner problem={problem} onRetry={() => submit(true)} />}
    >
      <FlatList
        ref={list}
        data={results?.ids}
        keyExtractor={(id) => id}
        renderItem={renderResult}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        ListHeaderComponentStyle={layout.stack}
        ListHeaderComponent={
          <>
            <SearchFields
              form={form}
              isLoading={isLoading}
              onSubmit={() => submit()}
              onEdit={forgetRefusal}
              onFilter={() => (results || isLoading) && submit()}
            />
            {results && <ResultCount results={results} />}
          </>
        }
        ListEmptyComponent={
          results && !isLoading ? (
            <Announcement message={emptyText} cause={results}>
              <EmptyState icon="magnify" message={emptyText} />
            </Announcement>
          ) : problem ? null : (
            <EmptyState icon="magnify" isLoading={isLoading} message={t('search.prompt')} />
          )
        }
        ListFooterComponent={
          results && (
            <MoreResults
              results={results}
              isLoading={isLoading}
              onPress={() => search(results.query, results)}
            />
          )
        }
      />
    </Page>
  );
}
