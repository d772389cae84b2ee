import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';

import { usePalette, type Tone } from '../theme/palette';
import iconMap from './iconMap.json';

/** To add one, list it in scripts/cutIconFont.ts and run `npm run fonts`. */
export type IconName = keyof typeof iconMap;

type Props = Readonly<{ name: IconName; tone?: Tone; size?: number }>;

const IconSet = createIconSet(
  iconMap,
  'material-cut',
  require('../../assets/fonts/MaterialIconsCut.ttf')
);

export const ICON_FONT = IconSet.font;

/** Decoration only: the control around it carries the name. */
export const AppIcon = memo(function AppIcon({
  name,
  tone = 'inkMuted',
  size = 22,
}: Props): ReactElement {
  const palette = usePalette();
  return <IconSet aria-hidden name={name} size={size} color={palette[tone]} />;
});
