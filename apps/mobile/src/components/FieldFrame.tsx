import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { HEIGHT, RADIUS } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';
import { Label } from './Label';
import { layout } from './layout';

type Props = Readonly<{
  label: string;
  border: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}>;

/** The label and box that typed and picked fields share. */
export function FieldFrame({ label, border, style, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[layout.tightStack, style]}>
      <Label aria-hidden type="caption" tone="inkMuted">
        {label}
      </Label>
      <View style={[styles.box, { backgroundColor: palette.field, borderColor: palette[border] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: HEIGHT.field,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
