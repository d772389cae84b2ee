import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';

import { usePalette, type Tone } from '../theme/palette';
import glyphMap from './glyphMap.json';

/** To add one, list it in scripts/cutIconFont.ts and run `npm run fonts`. */
export type GlyphName = keyof typeof glyphMap;

type Props = Readonly<{ name: GlyphName; tone?: Tone; size?: number }>;

const IconSet = createIconSet(
  glyphMap,
  'material-cut',
  require('../../assets/fonts/MaterialIconsCut.ttf')
);

export const ICON_FONT = IconSet.font;

/** Decoration only: the control around it carries the name. */
export const Glyph = memo(function Glyph({
  name,
  tone = 'inkMuted',
  size = 22,
}: Props): ReactElement {
  const palette = usePalette();
  return <IconSet aria-hidden name={name} size={size} color={palette[tone]} />;
});
