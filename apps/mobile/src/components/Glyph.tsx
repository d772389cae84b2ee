import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette, type Tone } from '../theme/palette';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = Readonly<{ name: GlyphName; tone?: Tone; size?: number }>;

export const ICON_FONT = MaterialCommunityIcons.font;

/** Decoration only: the control around it carries the name. */
export function Glyph({ name, tone = 'inkMuted', size = 22 }: Props): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[tone]} />;
}
