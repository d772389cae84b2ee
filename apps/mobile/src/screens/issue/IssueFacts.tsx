import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { selectIssue } from '../../state/issueSelectors';
import { AsOfNote } from '../feedback/AsOfNote';
import { useIssueKey } from '../hooks/useIssueKey';
import { FactRow } from '../layout/FactRow';

type Props = Readonly<{ issueId: string; isStale: boolean }>;

/** Of a favorite that is not among the synced issues, only the key and type are known. */
export function IssueFacts({ issueId, isStale }: Props): ReactElement {
  const { t } = useI18n();
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  const favorite = useAppSelector((state) => state.favorites.find(({ id }) => id === issueId));
  const notLoaded = t('common.notLoaded');
  return (
    <>
      <Panel holdsRows>
        <FactRow isFirst name={t('field.issueKey')} value={useIssueKey(issueId)} />
        <FactRow
          name={t('field.type')}
          value={(issue ?? favorite)?.issueType}
          otherwise={notLoaded}
        />
        <FactRow name={t('field.status')} value={issue?.status} otherwise={notLoaded} />
        <FactRow
          name={t('field.parent')}
          value={issue?.parentKey}
          otherwise={issue ? t('common.none') : notLoaded}
        />
      </Panel>
      {issue && isStale && <AsOfNote testID="issue-as-of" instant={Date.parse(issue.fetchedAt)} />}
    </>
  );
}
