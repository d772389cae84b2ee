import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeFavorite, starIssue } from '../../application/issues/favorites';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Label, RawText } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { useI18n } from '../../i18n/I18nProvider';
import { selectIsFavorite, selectIssue } from '../../state/issueSelectors';
import { SPACE } from '../../theme/metrics';
import { IssueHeading } from '../layout/IssueHeading';
import { useIssueKey } from '../hooks/useIssueKey';
import { useLogOn } from '../hooks/useLogOn';
import { useStack } from '../routes';

/** An issue that is not synced, as in an offline search, shows only its key and title. */
export const ResultCard = memo(function ResultCard({ id }: Readonly<{ id: string }>): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const logOn = useLogOn();
  const issue = useAppSelector((state) => selectIssue(state, id));
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, id));
  const issueKey = useIssueKey(id);

  return (
    <Panel style={styles.card}>
      <View style={styles.top}>
        <Touchable
          testID={`result-${issueKey}`}
          onPress={() => stack.navigate('issue', { issueId: id })}
          style={[layout.fill, layout.tightStack]}
        >
          <IssueHeading idOrKey={id} />
          {issue && (
            <RawText type="note" tone="inkMuted">
              {[issue.issueType, issue.status, issue.assignee ?? ''].join(' · ')}
              {issue.assignee === null && (
                <Label type="note" tone="inkMuted">
                  {t('issue.unassigned')}
                </Label>
              )}
            </RawText>
          )}
        </Touchable>
        <IconButton
          testID={`result-star-${issueKey}`}
          icon={isFavorite ? 'star' : 'star-outline'}
          tone={isFavorite ? 'brand' : 'inkMuted'}
          label={t(isFavorite ? 'search.unstar' : 'search.star', { issueKey })}
          onPress={() =>
            isFavorite
              ? dispatch(removeFavorite(id))
              : dispatch(starIssue({ id, issueType: issue?.issueType ?? '' }))
          }
        />
      </View>
      <View style={layout.wrappingRow}>
        <ActionButton
          testID={`result-log-${issueKey}`}
          look="tinted"
          icon="clock-plus-outline"
          label={t('search.log')}
          onPress={() => logOn(issueKey)}
        />
        {issue?.isStory && (
          <ActionButton
            testID={`result-subtask-${issueKey}`}
            look="plain"
            label={t('search.addSubtask')}
            onPress={() => stack.navigate('subtask', { parentKey: issueKey })}
          />
        )}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingVertical: SPACE.gap },
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.tight },
});
