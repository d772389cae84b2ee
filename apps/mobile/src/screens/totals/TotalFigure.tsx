import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';
import { MAX_SCALE, TYPE_SCALE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { UNKNOWN } from './useDayLooks';

type Props = Readonly<{ seconds: number | null; tone: Tone; testID: string }>;

/** A total on one line, with its units smaller than its digits. */
export function TotalFigure({ seconds, tone, testID }: Props): ReactElement {
  const { t, format } = useI18n();
  const pieces = seconds === null ? [UNKNOWN] : format.total(seconds).split(/(\D+)/);
  return (
    <Label
      testID={testID}
      accessibilityLabel={seconds === null ? t('common.notLoaded') : format.spokenDuration(seconds)}
      type="figure"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_SCALE.tight}
      style={layout.figures}
    >
      {pieces.map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Label
            key={index}
            type="header"
            tone={tone}
            maxFontSizeMultiplier={MAX_SCALE.tight}
            style={styles.unit}
          >
            {piece}
          </Label>
        )
      )}
    </Label>
  );
}

const styles = StyleSheet.create({
  // On Android, the line takes its height from the last nested text.
  unit: { lineHeight: TYPE_SCALE.figure.lineHeight, letterSpacing: 1 },
});
