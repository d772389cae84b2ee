import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Announcement } from './Announcement';
import { AppIcon, type IconName } from './AppIcon';
import { Label, RawText } from './Label';
import { layout } from './layout';

type Props = Readonly<{
  tone: 'brand' | 'caution' | 'critical';
  icon: IconName;
  message: string;
  /** More lines of our own. */
  notes?: readonly string[];
  /** Lines from Jira or the user. */
  quotes?: readonly string[];
  /** Beside the text, or under it where there is no room. */
  action?: ReactNode;
  /** It is announced when it appears, and again when this changes. */
  cause?: unknown;
  scrollsIntoView?: boolean;
  testID?: string;
  messageID?: string;
}>;

export function Callout(props: Props): ReactElement {
  const { tone, icon, message, notes = [], quotes = [], action, scrollsIntoView = false } = props;
  const palette = usePalette();
  return (
    <Announcement
      testID={props.testID}
      message={[message, ...notes, ...quotes].join('\n')}
      cause={props.cause}
      scrollsIntoView={scrollsIntoView}
      style={[layout.wrappingRow, styles.callout, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <View style={[layout.row, layout.wideEnough, styles.text]}>
        <AppIcon name={icon} tone={tone} size={20} />
        <View style={layout.fill}>
          <Label
            testID={props.messageID}
            maxFontSizeMultiplier={MAX_SCALE.wide}
            type="caption"
            tone={tone}
          >
            {message}
          </Label>
          {notes.map((note, index) => (
            <Label key={index} maxFontSizeMultiplier={MAX_SCALE.wide} type="note">
              {note}
            </Label>
          ))}
          {quotes.map((quote, index) => (
            <RawText key={index} selectable type="note" numberOfLines={6}>
              {quote}
            </RawText>
          ))}
        </View>
      </View>
      {action}
    </Announcement>
  );
}

const styles = StyleSheet.create({
  callout: {
    justifyContent: 'flex-end',
    borderRadius: RADIUS.panel,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
  },
  text: { minHeight: 28 },
});
