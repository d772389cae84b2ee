import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { layout } from './layout';

type Props = Readonly<{ title: string; glyph: GlyphName }>;

export function SectionTitle({ title, glyph }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.title]}>
      <Glyph name={glyph} tone="brand" />
      <Label role="heading" type="section" style={layout.shrink}>
        {title}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.tight },
});
