import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { layout } from './layout';
import { Panel } from './Panel';

type Props = Readonly<{
  tone: 'brand' | 'caution' | 'critical';
  glyph: GlyphName;
  message: string;
  /** Beside the message, or under it where there is no room. */
  action?: ReactNode;
  children?: ReactNode;
  testID?: string;
  messageID?: string;
}>;

export function Callout({
  tone,
  glyph,
  message,
  action,
  children,
  testID,
  messageID,
}: Props): ReactElement {
  return (
    <Panel
      testID={testID}
      role={tone === 'brand' ? undefined : 'alert'}
      ground={`${tone}Tint`}
      style={styles.callout}
    >
      <View style={[layout.wrappingRow, styles.line]}>
        <View style={[layout.row, styles.message]}>
          <Glyph name={glyph} tone={tone} size={20} />
          <Label testID={messageID} type="caption" tone={tone} style={layout.fill}>
            {message}
          </Label>
        </View>
        {action}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  callout: {
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    gap: SPACE.hair,
  },
  line: { justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexBasis: 150, minHeight: 28 },
});
