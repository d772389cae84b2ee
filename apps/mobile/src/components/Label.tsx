import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Language } from '../i18n/languages';
import { letterformsFor } from '../i18n/letterforms';
import { useWording } from '../i18n/WordingProvider';
import { TYPE_SCALE, type TypeStyle } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';

type Props = TextProps & Readonly<{ type?: TypeStyle; tone?: Tone }>;

/** Text from Jira or the user. It keeps the system font, which has every character. */
export function RawText({ type = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text {...rest} style={[styles.text, TYPE_SCALE[type], { color: palette[tone] }, style]} />
  );
}

/** The app's own words, in the letterforms of their language. */
export function Label({
  language,
  style,
  ...rest
}: Props & Readonly<{ language?: Language }>): ReactElement {
  const wording = useWording();
  const shown = language ?? wording.language;
  const isBold = TYPE_SCALE[rest.type ?? 'body'].fontWeight !== '400';
  return (
    <RawText
      {...rest}
      accessibilityLanguage={shown}
      style={[letterformsFor(shown, isBold), style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
