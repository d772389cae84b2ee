import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { chooseDate } from '../../application/logForm/editDraft';
import { ActionButton } from '../../components/ActionButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { totalSeconds } from '../../domain/totals';
import type { DayKey } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { selectAsOf, selectEntries } from '../../state/periodSelectors';
import { SPACE } from '../../theme/metrics';
import { AsOfNote } from '../feedback/AsOfNote';
import { UNKNOWN } from '../totals/useDayLooks';
import { useWithheldKeys } from '../totals/useWithheldKeys';
import { useIsSending } from './FormLock';

/** Under another day's total: today's in small, and the way back to it. */
export function TodayLine({ today }: Readonly<{ today: DayKey }>): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const entries = useAppSelector((state) => selectEntries(state, today));
  const asOf = useAppSelector((state) => selectAsOf(state, today));
  const caption = t('home.total');

  return (
    <View style={[layout.wrappingRow, styles.line]}>
      <View style={[layout.wrappingRow, layout.grow, layout.shrink, styles.words]}>
        <Label type="note" tone="onOtherDay" style={layout.shrink}>
          {useWithheldKeys(today) ? t('total.captionAtLeast', { caption }) : caption}
        </Label>
        <Label testID="summary-total" type="caption" tone="onOtherDay">
          {entries ? format.total(totalSeconds(entries)) : UNKNOWN}
        </Label>
        {asOf !== null && <AsOfNote testID="today-as-of" instant={asOf} tone="onOtherDay" />}
      </View>
      <ActionButton
        testID="log-date-reset"
        look="onOtherDay"
        icon="arrow-u-left-top"
        label={t('home.useToday')}
        isDisabled={useIsSending()}
        onPress={() => dispatch(chooseDate(today))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', gap: 0, marginTop: -SPACE.gutter, paddingLeft: SPACE.gutter },
  words: { rowGap: 0, columnGap: SPACE.hair },
});
