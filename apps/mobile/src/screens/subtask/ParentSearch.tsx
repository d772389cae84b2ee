import union from 'lodash/union';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { matchIssues } from '../../application/issues/matchIssues';
import { EmptyState } from '../../components/EmptyState';
import { FieldNote } from '../../components/FieldNote';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { TextField, VERBATIM } from '../../components/TextField';
import type { Problem } from '../../domain/problems';
import { useI18n } from '../../i18n/I18nProvider';
import { selectSyncedIssues } from '../../state/issueSelectors';
import { parseKeyword } from '../../validation/issueForms';
import { tidyIssueKey } from '../../validation/issueKey';
import { IssueHeading } from '../layout/IssueHeading';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useIssueSearch } from '../hooks/useIssueSearch';
import { useTypingPause } from '../hooks/useTypingPause';

// Few before anything is typed, so that the rest of the form is in view.
const SHOWN = { untyped: 2, typed: 8 };

const IS_SUBTASK: Problem = { code: 'parentIsSubtask' };

/** Looks among the synced issues as the user types, and adds Jira's matches after a pause. */
export function ParentSearch({
  onPick,
}: Readonly<{ onPick: (parentKey: string) => void }>): ReactElement {
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const synced = useAppSelector(selectSyncedIssues);
  const { results, isLoading, problem, search } = useIssueSearch();

  const parsed = parseKeyword(typed);
  const keyword = parsed.ok ? parsed.value : '';
  const hasPaused = useTypingPause(keyword);
  const askJira = useCallback(
    () => void search({ keyword, manager: '', only: 'parents' }),
    [search, keyword]
  );
  useEffect(() => {
    if (keyword !== '' && hasPaused) askJira();
  }, [keyword, hasPaused, askJira]);

  const known = parsed.ok ? matchIssues(synced, keyword) : [];
  const answer = results?.query.keyword === keyword ? results : null;
  const found = (answer?.ids ?? []).flatMap((id) => synced.find((issue) => issue.id === id) ?? []);
  const all = union(known, found).filter((issue) => !issue.isSubtask);
  const parents = all.slice(0, keyword === '' ? SHOWN.untyped : SHOWN.typed);
  const namesSubtask = known.some(
    (issue) => issue.isSubtask && issue.key === tidyIssueKey(keyword)
  );
  const isSearching = keyword !== '' && !problem && !namesSubtask;

  return (
    <Panel>
      <TextField
        {...VERBATIM}
        testID="subtask-parent-search"
        label={t('field.parent')}
        placeholder={t('subtask.parentHint')}
        value={typed}
        onChangeText={setTyped}
      />
      <FieldNote problem={parsed.ok ? undefined : parsed.problem} />
      {keyword !== '' && (
        <ProblemBanner
          testID="subtask-parent-problem"
          problem={namesSubtask ? IS_SUBTASK : problem}
          onRetry={askJira}
        />
      )}
      {isSearching && parents.length === 0 && (
        <EmptyState icon="magnify" isLoading={!answer || isLoading} message={t('search.empty')} />
      )}
      {parents.length > 0 && (
        <View>
          {parents.map((issue) => (
            <PanelRow
              key={issue.id}
              testID={`parent-${issue.key}`}
              onPress={() => onPick(issue.key)}
            >
              <IssueHeading idOrKey={issue.id} isCompact />
            </PanelRow>
          ))}
        </View>
      )}
      {all.length > parents.length && (
        <Label testID="subtask-parent-more" type="note" tone="inkMuted">
          {t('subtask.moreParents')}
        </Label>
      )}
    </Panel>
  );
}
