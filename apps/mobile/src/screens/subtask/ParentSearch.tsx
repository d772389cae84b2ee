import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { EmptyState } from '../../components/EmptyState';
import { FieldNote } from '../../components/FieldNote';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { TextField, VERBATIM } from '../../components/TextField';
import { parentsMatching } from '../../domain/parents';
import { useI18n } from '../../i18n/I18nProvider';
import { parseKeyword } from '../../validation/issueForms';
import { tidyIssueKey } from '../../validation/issueKey';
import { IssueHeading } from '../layout/IssueHeading';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useIssueSearch } from '../hooks/useIssueSearch';
import { useTypingPause } from '../hooks/useTypingPause';

const SHOWN_PARENTS = 8;

/** Looks among the synced issues as the user types, and asks Jira when that finds nothing. */
export function ParentSearch({
  onPick,
}: Readonly<{ onPick: (parentKey: string) => void }>): ReactElement {
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const synced = useAppSelector((state) => state.issues);
  const { results, problem, search, retry } = useIssueSearch();

  const parsed = parseKeyword(typed);
  const keyword = parsed.ok ? parsed.value : '';
  const known = parsed.ok ? parentsMatching(synced, keyword, tidyIssueKey(keyword)) : [];
  const needsJira = keyword !== '' && known.length === 0;
  const hasPaused = useTypingPause(keyword);
  useEffect(() => {
    if (needsJira && hasPaused) void search({ keyword, manager: '', only: 'parents' });
  }, [needsJira, hasPaused, keyword, search]);

  const answer = results?.query.keyword === keyword ? results.issues : null;
  const parents = (needsJira ? (answer ?? []) : known).slice(0, SHOWN_PARENTS);

  return (
    <Panel>
      <TextField
        {...VERBATIM}
        testID="subtask-parent-search"
        label={t('field.parent')}
        value={typed}
        onChangeText={setTyped}
      />
      <FieldNote problem={parsed.ok ? undefined : parsed.problem} hint={t('subtask.parentHint')} />
      {needsJira && (
        <ProblemBanner testID="subtask-parent-problem" problem={problem} onRetry={retry} />
      )}
      {needsJira && !problem && parents.length === 0 && (
        <EmptyState icon="magnify" isLoading={!answer} message={t('search.empty')} />
      )}
      {parents.length > 0 && (
        <View>
          {parents.map((issue) => (
            <PanelRow
              key={issue.id}
              testID={`parent-${issue.key}`}
              onPress={() => onPick(issue.key)}
            >
              <IssueHeading issue={issue} />
            </PanelRow>
          ))}
        </View>
      )}
    </Panel>
  );
}
