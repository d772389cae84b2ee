import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { editDraft, selectDraftDay, selectDraftSeconds } from '../../application/logForm/editDraft';
import { ChoiceChip } from '../../components/ChoiceChip';
import { layout } from '../../components/layout';
import { secondsToFullDay } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectAsOf, selectKnownEntries, selectRead } from '../../state/periodSelectors';
import type { RootState } from '../../state/root';
import { SPACE } from '../../theme/metrics';

const QUICK_MINUTES = [15, 30, 60, 120];

type Props = Readonly<{ onFill: () => void }>;

/** What the form's day lacks of 8 hours. Zero unless its total is current and whole. */
function selectRest(state: RootState): number {
  const day = selectDraftDay(state);
  const isCurrent =
    selectAsOf(state, day) === null && selectRead(state, day)?.withheldIds.length === 0;
  return isCurrent ? secondsToFullDay(selectKnownEntries(state, day)) : 0;
}

const QuickDuration = memo(function QuickDuration({
  seconds,
  isRest = false,
  onFill,
}: Props & Readonly<{ seconds: number; isRest?: boolean }>): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const isTyped = useAppSelector((state) => selectDraftSeconds(state) === seconds);
  const duration = format.duration(seconds);
  const short = seconds < 3600 ? t('home.quickMinutes', { minutes: seconds / 60 }) : duration;
  // Two chips with one text would look like a mistake.
  const isRepeat = isRest && QUICK_MINUTES.includes(seconds / 60);
  return (
    <ChoiceChip
      testID={`quick-${isRest ? 'rest' : seconds / 60}`}
      aria-label={isRest ? t('home.restOfDay', { duration }) : duration}
      isChosen={isTyped && !isRepeat}
      isOutlined={isRest}
      onPress={() => {
        Keyboard.dismiss();
        dispatch(editDraft({ time: seconds }));
        onFill();
      }}
      text={isRepeat ? t('home.fillDay') : short}
    />
  );
});

/** They fill the time field without a keyboard, which may open in kana or Zhuyin. */
export function QuickDurations({ onFill }: Props): ReactElement {
  const rest = useAppSelector(selectRest);
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      {QUICK_MINUTES.map((minutes) => (
        <QuickDuration key={minutes} seconds={minutes * 60} onFill={onFill} />
      ))}
      {rest > 0 && <QuickDuration isRest seconds={rest} onFill={onFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.hair },
});
