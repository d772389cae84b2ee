import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Language } from '../i18n/languages';
import { fontFor } from '../i18n/fonts';
import { useI18n } from '../i18n/I18nProvider';
import { splitUnbreakable } from '../i18n/unbreakable';
import { TYPE_SCALE, type TypeStyle } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';
import { keepTogether } from './keepTogether';

type Props = TextProps & Readonly<{ type?: TypeStyle; tone?: Tone }>;

/** Limits how far text grows. react-native-web drops that prop, so browser tests read a data attribute. */
export function scaleLimit(maxScale: number): object {
  return { maxFontSizeMultiplier: maxScale, dataSet: { maxScale } };
}

/** Text from Jira or the user. It keeps the system font, which has every character. */
export function RawText({ type = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const limit = rest.maxFontSizeMultiplier && scaleLimit(rest.maxFontSizeMultiplier);
  return (
    <Text
      {...rest}
      {...limit}
      style={[styles.text, TYPE_SCALE[type], { color: palette[tone] }, style]}
    />
  );
}

/** The app's own words, in the letterforms of their language. */
export const Label = memo(function Label({
  language,
  style,
  children,
  ...rest
}: Props & Readonly<{ language?: Language }>): ReactElement {
  const i18n = useI18n();
  const shown = language ?? i18n.language;
  const isBold = TYPE_SCALE[rest.type ?? 'body'].fontWeight !== '400';
  const pieces = typeof children === 'string' ? splitUnbreakable(children, shown) : [];
  return (
    <RawText
      {...(pieces.length > 1 ? keepTogether(pieces) : { children })}
      {...rest}
      accessibilityLanguage={shown}
      style={[fontFor(shown, isBold), style]}
    />
  );
});

const styles = StyleSheet.create({
  text: { includeFontPadding: false, minWidth: 0 },
});
