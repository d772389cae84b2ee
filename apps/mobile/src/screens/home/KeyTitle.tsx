import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { loadIssueTitle } from '../../application/issues/loadIssue';
import { selectDraftDay } from '../../application/logForm/editDraft';
import { Announcement } from '../../components/Announcement';
import { Label, RawText } from '../../components/Label';
import { useI18n } from '../../i18n/I18nProvider';
import { isEstimateKnown } from '../../state/estimates';
import { selectTitle } from '../../state/issueSelectors';
import { SPACE } from '../../theme/metrics';
import { parseIssueKey } from '../../validation/issueKey';
import { useTypingPause } from '../hooks/useTypingPause';
import { useIsShortScreen } from './useIsShortScreen';

/** The title of the issue that a typed key names: at once if it is known, else after a pause. */
export const KeyTitle = memo(function KeyTitle({
  typed,
}: Readonly<{ typed: string }>): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const parsed = parseIssueKey(typed);
  const key = parsed.ok ? parsed.value : '';
  const hasPaused = useTypingPause(key);
  // The id, since a moved issue answers under another key. Null where Jira has no such issue.
  const [answer, setAnswer] = useState<Readonly<{ key: string; id: string | null }>>();
  const id = answer?.key === key ? answer.id : undefined;
  const summary = useAppSelector((state) => selectTitle(state, id ?? key)?.summary);
  const recoveries = useAppSelector((state) => state.contact.recoveries);
  const isShort = useIsShortScreen();
  // Another day's total takes a line more.
  const isOtherDay = useAppSelector((state) => selectDraftDay(state) !== state.clock.today);

  // Undo can put the estimate back only if it was read before the entry.
  const isKnown = useAppSelector((state) =>
    isEstimateKnown(state.estimates, selectTitle(state, key)?.id)
  );
  const isDue = key !== '' && hasPaused && !(summary && isKnown) && id === undefined;
  useEffect(() => {
    if (!isDue) return undefined;
    let isWanted = true;
    void dispatch(loadIssueTitle(key)).then((outcome) => {
      const isMissing =
        outcome.status === 'failed' && ['notFound', 'forbidden'].includes(outcome.problem.code);
      if (isWanted && isMissing) setAnswer({ key, id: null });
      if (isWanted && outcome.status === 'done') setAnswer({ key, id: outcome.value.id });
    });
    return () => void (isWanted = false);
  }, [dispatch, isDue, key, recoveries]);

  if (summary) {
    return (
      <RawText
        testID="log-issue-title"
        type="note"
        tone="inkMuted"
        numberOfLines={isShort && isOtherDay ? 1 : 2}
        style={styles.title}
      >
        {summary}
      </RawText>
    );
  }
  if (id === null) {
    const message = t('home.noSuchIssue');
    return (
      <Announcement message={message} cause={key}>
        <Label testID="log-issue-title" type="note" tone="critical" style={styles.title}>
          {message}
        </Label>
      </Announcement>
    );
  }
  // The line is kept for a title that is on its way, so that the controls below do not jump.
  return key === '' ? null : (
    <RawText aria-hidden type="note" style={styles.title}>
      {' '}
    </RawText>
  );
});

const styles = StyleSheet.create({
  title: {
    marginTop: -SPACE.gap,
    paddingHorizontal: SPACE.gap,
    marginBottom: 6,
    pointerEvents: 'none',
  },
});
