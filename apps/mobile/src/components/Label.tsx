import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Language } from '../i18n/languages';
import { fontFor } from '../i18n/fonts';
import { useI18n } from '../i18n/I18nProvider';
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
  const i18n = useI18n();
  const shown = language ?? i18n.language;
  const isBold = TYPE_SCALE[rest.type ?? 'body'].fontWeight !== '400';
  return (
    <RawText {...rest} accessibilityLanguage={shown} style={[fontFor(shown, isBold), style]} />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
