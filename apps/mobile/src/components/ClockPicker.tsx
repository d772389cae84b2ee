import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockTimeAt, minutesIntoDay } from '../domain/days';
import type { ClockTime } from '../domain/types';
import { useI18n } from '../i18n/I18nProvider';
import { MAX_SCALE, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Label } from './Label';
import { layout } from './layout';
import { Stepper } from './Stepper';
import { Touchable } from './Touchable';

type Props = Readonly<{ value: ClockTime; onChange: (time: ClockTime) => void }>;
type Choice = Readonly<{ id: string; text: string; time: ClockTime; isChosen: boolean }>;

function Choices({
  caption,
  choices,
  onChange,
}: Props & Readonly<{ caption?: string; choices: Choice[] }>): ReactElement {
  const { format } = useI18n();
  const palette = usePalette();
  return (
    <View style={layout.tightStack}>
      {caption && (
        <Label type="caption" tone="inkMuted">
          {caption}
        </Label>
      )}
      <View style={styles.grid}>
        {choices.map(({ id, text, time, isChosen }) => (
          <Touchable
            key={id}
            testID={id}
            role="radio"
            aria-checked={isChosen}
            aria-label={format.clock(time)}
            onPress={() => onChange(time)}
            style={[styles.choice, { backgroundColor: palette[isChosen ? 'brand' : 'field'] }]}
          >
            <Label
              type="row"
              maxFontSizeMultiplier={MAX_SCALE.wide}
              tone={isChosen ? 'onBrand' : 'ink'}
            >
              {text}
            </Label>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function ClockPicker(props: Props): ReactElement {
  const { t, format } = useI18n();
  const minutes = minutesIntoDay(props.value);
  // An hour alone means the full hour, not the odd minute that the picker opened on.
  const [hasMinute, setHasMinute] = useState(false);
  function chooseMinute(time: ClockTime): void {
    setHasMinute(true);
    props.onChange(time);
  }
  const hourChoice = (hour: number): Choice => ({
    id: `pick-hour-${hour}`,
    text: format.hour(hour),
    time: clockTimeAt(hour * 60 + (hasMinute ? minutes % 60 : 0)),
    isChosen: hour === Math.floor(minutes / 60),
  });
  const minuteChoice = (minute: number): Choice => ({
    id: `pick-minute-${minute}`,
    text: String(minute).padStart(2, '0'),
    time: clockTimeAt(minutes - (minutes % 60) + minute),
    isChosen: minute === minutes % 60,
  });

  return (
    <>
      <Stepper
        id="pick-time"
        value={format.clock(props.value)}
        previousLabel={t('picker.minuteEarlier')}
        nextLabel={t('picker.minuteLater')}
        onStep={(by) => chooseMinute(clockTimeAt(minutes + by))}
      />
      <View style={layout.tightStack}>
        <Choices
          {...props}
          caption={t(format.uses24Hours ? 'picker.hour' : 'clock.morning')}
          choices={range(12).map(hourChoice)}
        />
        <Choices
          {...props}
          caption={format.uses24Hours ? undefined : t('clock.afternoon')}
          choices={range(12, 24).map(hourChoice)}
        />
      </View>
      <Choices
        {...props}
        onChange={chooseMinute}
        caption={t('picker.minute')}
        choices={range(0, 60, 5).map(minuteChoice)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  choice: {
    flexBasis: '14.5%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
