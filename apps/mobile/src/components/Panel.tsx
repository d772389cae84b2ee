import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';

type Props = ViewProps & Readonly<{ ground?: Tone; holdsRows?: boolean }>;

export function Panel({
  ground = 'surface',
  holdsRows = false,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...rest}
      style={[styles.panel, holdsRows && styles.rows, { backgroundColor: palette[ground] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.panel, padding: SPACE.gutter, gap: SPACE.gap },
  rows: { paddingVertical: 0, gap: 0 },
});
