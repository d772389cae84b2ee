import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarGrid, type DayLook } from '../../components/CalendarGrid';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import type { DayKey, MonthKey } from '../../domain/types';
import type { DayShade } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useStack } from '../routes';
import { SHADES, UNKNOWN, useDayLooks } from '../totals/useDayLooks';

type Props = Readonly<{ month: MonthKey; today: DayKey }>;

export function MonthCalendar({ month, today }: Props): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const stack = useStack();
  const openDay = useCallback((day: DayKey) => stack.navigate('day', { day }), [stack]);
  const lookOf = useDayLooks(month, 'canvas');
  const notLoaded: DayLook = {
    ground: 'canvas',
    text: 'inkMuted',
    note: UNKNOWN,
    spokenNote: t('common.notLoaded'),
  };

  return (
    <>
      <CalendarGrid
        id="day"
        month={month}
        today={today}
        hasTallCells
        lookOf={(day) => lookOf(day) ?? notLoaded}
        onPress={openDay}
      />
      <View style={[layout.wrappingRow, styles.legend]}>
        {(Object.keys(SHADES) as DayShade[]).map((shade) => (
          <View key={shade} style={layout.row}>
            <View style={[styles.swatch, { backgroundColor: palette[SHADES[shade].ground] }]} />
            <Label type="note" tone="inkMuted">
              {t(`report.${shade}`)}
            </Label>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: SPACE.gutter },
  swatch: { width: SPACE.gutter, height: SPACE.gutter, borderRadius: SPACE.hair },
});
