import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Language } from '../i18n/languages';
import { MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Label, RawText } from './Label';
import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> &
  Readonly<{
    isChosen: boolean;
    isOutlined?: boolean;
    text: string;
    /** The text's language, if not the app's. Null for Jira's text. */
    language?: Language | null;
  }>;

/** One of a few short choices in a wrapping row. */
export function ChoiceChip({
  isChosen,
  isOutlined = false,
  text,
  language,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const resting = isOutlined ? 'transparent' : palette.brandTint;
  const colors = {
    backgroundColor: isChosen ? palette.brand : resting,
    borderColor: isChosen || isOutlined ? palette.brand : resting,
  };
  const look = {
    type: 'caption',
    tone: isChosen ? 'onBrand' : 'brand',
    maxFontSizeMultiplier: MAX_SCALE.wide,
  } as const;
  return (
    <Touchable {...rest} style={[styles.chip, colors]}>
      {language === null ? (
        <RawText {...look}>{text}</RawText>
      ) : (
        <Label {...look} language={language}>
          {text}
        </Label>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.hair + 1,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
