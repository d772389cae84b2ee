import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useWording } from '../i18n/WordingProvider';
import { SPACE } from '../theme/metrics';
import { FieldFrame } from './FieldFrame';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  value: string;
  glyph: GlyphName;
  onPress: () => void;
  isMarked?: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
}>;

/** A field whose value is chosen in a picker. */
export function PickerField({
  label,
  value,
  glyph,
  onPress,
  isMarked = false,
  testID,
  style,
}: Props): ReactElement {
  const { t } = useWording();
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <FieldFrame label={label} border={isMarked ? 'caution' : 'outline'} style={style}>
      <Touchable
        testID={testID}
        aria-label={t('common.labelled', { label, value })}
        onPress={open}
        style={[layout.row, styles.value]}
      >
        <Label tone={isMarked ? 'caution' : 'ink'} style={layout.fill}>
          {value}
        </Label>
        <Glyph name={glyph} size={18} tone={isMarked ? 'caution' : 'inkMuted'} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { paddingLeft: SPACE.gap, paddingRight: SPACE.tight, gap: SPACE.hair },
});
