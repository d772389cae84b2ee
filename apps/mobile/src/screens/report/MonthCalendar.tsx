import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { CalendarGrid, type DayLook } from '../../components/CalendarGrid';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import type { DayKey, MonthKey } from '../../domain/records';
import { secondsByDay, shadeFor, type DayShade } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectEntries } from '../../state/periodSelectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { UNKNOWN } from '../totals/TotalPanel';
import { useStack } from '../routes';

const SHADES: Record<DayShade, DayLook> = {
  empty: { ground: 'surface', text: 'inkMuted' },
  partial: { ground: 'dayPartial', text: 'ink' },
  full: { ground: 'brand', text: 'onBrand' },
};

type Props = Readonly<{ month: MonthKey; today: DayKey }>;

export function MonthCalendar({ month, today }: Props): ReactElement {
  const { t, format } = useI18n();
  const palette = usePalette();
  const stack = useStack();
  const entries = useAppSelector((state) => selectEntries(state, month));
  const byDay = useMemo(() => entries && secondsByDay(entries), [entries]);

  function lookOf(day: DayKey): DayLook {
    if (!byDay)
      return {
        ground: 'canvas',
        text: 'inkMuted',
        note: UNKNOWN,
        spokenNote: t('common.notLoaded'),
      };
    const seconds = byDay[day] ?? 0;
    return {
      ...SHADES[shadeFor(seconds)],
      note: format.cellHours(seconds),
      spokenNote: format.spokenDuration(seconds),
    };
  }

  return (
    <>
      <CalendarGrid
        id="day"
        month={month}
        today={today}
        lookOf={lookOf}
        onPress={(day) => stack.navigate('day', { day })}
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
