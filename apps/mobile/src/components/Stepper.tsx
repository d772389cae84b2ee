import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_SCALE } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { layout } from './layout';

type Props = Readonly<{
  value: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (by: -1 | 1) => void;
  /** Its parts are `<id>-prev`, `<id>-title` and `<id>-next`. */
  id: string;
}>;

export function Stepper({ value, previousLabel, nextLabel, onStep, id }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <IconButton
        testID={`${id}-prev`}
        icon="chevron-left"
        label={previousLabel}
        repeats
        onPress={() => onStep(-1)}
      />
      <Label
        testID={`${id}-title`}
        aria-live="polite"
        type="header"
        maxFontSizeMultiplier={MAX_SCALE.wide}
        style={[layout.fill, layout.centredText]}
      >
        {value}
      </Label>
      <IconButton
        testID={`${id}-next`}
        icon="chevron-right"
        label={nextLabel}
        repeats
        onPress={() => onStep(1)}
      />
    </View>
  );
}
