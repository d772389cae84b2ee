import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { daysIn, weekdayOf } from '../domain/days';
import type { DayKey, MonthKey } from '../domain/types';
import { useI18n } from '../i18n/I18nProvider';
import { HEIGHT, MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable } from './Touchable';

export type DayLook = Readonly<{
  ground: Tone;
  text: Tone;
  note?: string;
  spokenNote?: string;
  isChosen?: boolean;
}>;

type Props = Readonly<{
  month: MonthKey;
  today: DayKey;
  lookOf: (day: DayKey) => DayLook;
  onPress: (day: DayKey) => void;
  hasTallCells?: boolean;
  /** Each cell is `<id>-<YYYY-MM-DD>`. */
  id: string;
}>;

type CellProps = DayLook &
  Pick<Props, 'id' | 'onPress'> &
  Readonly<{ day: DayKey; isToday: boolean; isTall?: boolean }>;

// Just under a seventh, so that rounding never wraps a week's last day.
const COLUMN_PERCENT = 14.28;

function columns(count: number): DimensionValue {
  return `${count * COLUMN_PERCENT}%`;
}

/** Memoised, so that a change to one day's hours does not render the other thirty. */
const DayCell = memo(function DayCell(props: CellProps): ReactElement {
  const { id, day, isToday, isTall, onPress, ground, text, note, spokenNote, isChosen } = props;
  const { t, format } = useI18n();
  const palette = usePalette();
  const [number, date] = [Number(day.slice(-2)), format.fullDate(day)];
  // The name starts with what the cell prints, so that voice control can find it.
  const name =
    note && spokenNote ? t('picker.dayWithNote', { number, note, date, spokenNote }) : date;
  const borderColor = isToday || isChosen ? palette.ink : palette[ground];
  return (
    <Touchable
      testID={`${id}-${day}`}
      aria-label={name}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          isTall && styles.tall,
          isChosen && styles.chosen,
          { backgroundColor: palette[ground], borderColor },
        ]}
      >
        <Label type="row" tone={text} maxFontSizeMultiplier={MAX_SCALE.tight}>
          {number}
        </Label>
        {note && (
          <Label
            type="tiny"
            tone={text}
            maxFontSizeMultiplier={MAX_SCALE.tight}
            numberOfLines={1}
            style={styles.note}
          >
            {note}
          </Label>
        )}
      </View>
    </Touchable>
  );
});

/** One wrapping row of days, so that another week start moves cells and remounts none. */
export function CalendarGrid({
  month,
  today,
  lookOf,
  onPress,
  hasTallCells,
  id,
}: Props): ReactElement {
  const { format } = useI18n();
  const blanks = (weekdayOf(`${month}-01`) - format.weekStart + 7) % 7;

  return (
    <View style={styles.grid}>
      {range(7).map((column) => (
        <Label
          key={column}
          aria-hidden
          type="caption"
          maxFontSizeMultiplier={MAX_SCALE.tight}
          tone="inkMuted"
          style={[styles.cell, layout.centredText]}
        >
          {format.weekdayInitial((format.weekStart + column) % 7)}
        </Label>
      ))}
      <View style={{ width: columns(blanks) }} />
      {daysIn(month).map((day) => (
        <DayCell
          key={day}
          {...lookOf(day)}
          id={id}
          day={day}
          isToday={day === today}
          isTall={hasTallCells}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  cell: { width: columns(1), padding: 1 },
  day: {
    minHeight: HEIGHT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  chosen: { borderWidth: 3 },
  tall: { minHeight: HEIGHT.row, justifyContent: 'flex-start', paddingTop: SPACE.tight },
  note: { letterSpacing: -0.5 },
});
