import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addFavorite } from '../../application/issues/favorites';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { loadIssueDetails } from '../../application/issues/loadIssue';
import { ActionButton } from '../../components/ActionButton';
import { Announcement } from '../../components/Announcement';
import { AppIcon } from '../../components/AppIcon';
import { Callout } from '../../components/Callout';
import { Label, RawText } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { isAssignedTo } from '../../domain/issueFilters';
import type { IssueRef, SubtaskDraft } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { selectIsFavorite, selectIssue } from '../../state/issueSelectors';
import { useLogOn } from '../hooks/useLogOn';

/** `assignee` is the account that was asked for, if any. */
export type Created = IssueRef & Pick<SubtaskDraft, 'assignee'>;

type Props = Readonly<{ created: Created }>;

export function CreatedSubtask({ created }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const logOn = useLogOn();
  const synced = useAppSelector((state) => selectIssue(state, created.id));
  const issue = synced ?? { ...created, issueType: '' };
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, created.id));
  // Jira's reply has only the key. The rest arrives with this read, which may fail harmlessly.
  useEffect(() => void dispatch(loadIssueDetails(created.key)), [dispatch, created.key]);

  return (
    <>
      <Announcement message={`${t('subtask.created')}\n${issue.key}`} cause={issue.id}>
        <Panel ground="brandTint" style={styles.centred}>
          <AppIcon name="check-circle-outline" tone="brand" size={36} />
          <Label type="section" tone="brand" style={layout.centredText}>
            {t('subtask.created')}
          </Label>
          <RawText testID="subtask-created" type="title" style={layout.centredText}>
            {issue.key}
          </RawText>
          <RawText style={layout.centredText}>{issue.summary}</RawText>
        </Panel>
      </Announcement>
      {synced && created.assignee !== '' && !isAssignedTo(synced, created.assignee) && (
        <Callout
          testID="subtask-not-assigned"
          tone="caution"
          icon="alert-circle-outline"
          message={t('subtask.notAssigned', { account: created.assignee })}
          notes={[
            t('common.labelled', {
              label: t('field.assignee'),
              value: synced.assignee ?? t('issue.unassigned'),
            }),
          ]}
          cause={synced.id}
        />
      )}
      <ActionButton
        testID="subtask-log"
        label={t('subtask.logNow')}
        onPress={() => logOn(issue.key)}
      />
      {!isFavorite && (
        <ActionButton
          testID="subtask-favorite"
          look="outlined"
          icon="star-outline"
          label={t('subtask.addFavorite')}
          onPress={() => dispatch(addFavorite(issue))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
});
