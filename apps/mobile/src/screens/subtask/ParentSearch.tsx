import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { BlankState } from '../../components/BlankState';
import { FieldNote } from '../../components/FieldNote';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { TextField, VERBATIM } from '../../components/TextField';
import { parentsMatching } from '../../domain/parents';
import { useWording } from '../../i18n/WordingProvider';
import { readKeyword } from '../../validation/issueForms';
import { tidyIssueKey } from '../../validation/issueKey';
import { IssueHeading } from '../parts/IssueHeading';
import { ProblemBanner } from '../parts/ProblemBanner';
import { useIssueSearch } from '../parts/useIssueSearch';
import { useSettled } from '../parts/useSettled';

const SHOWN_PARENTS = 8;

/** Looks among the synced issues as the user types, and asks Jira when that finds nothing. */
export function ParentSearch({
  onPick,
}: Readonly<{ onPick: (parentKey: string) => void }>): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const synced = useAppSelector((state) => state.issues);
  const { results, problem, search, retry } = useIssueSearch();

  const reading = readKeyword(typed);
  const keyword = reading.ok ? reading.value : '';
  const known = reading.ok ? parentsMatching(synced, keyword, tidyIssueKey(keyword)) : [];
  const needsJira = keyword !== '' && known.length === 0;
  const isSettled = useSettled(keyword);
  useEffect(() => {
    if (needsJira && isSettled) void search({ keyword, manager: '', only: 'parents' });
  }, [needsJira, isSettled, keyword, search]);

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
      <FieldNote
        problem={reading.ok ? undefined : reading.problem}
        hint={t('subtask.parentHint')}
      />
      {needsJira && (
        <ProblemBanner testID="subtask-parent-problem" problem={problem} onRetry={retry} />
      )}
      {needsJira && !problem && parents.length === 0 && (
        <BlankState glyph="magnify" isLoading={!answer} message={t('search.empty')} />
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
