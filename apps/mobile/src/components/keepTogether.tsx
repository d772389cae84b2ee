import type { TextProps } from 'react-native';

import { joined } from '../i18n/unbreakable';

/** A phone's nested text has no style for this, so the characters are joined. */
export function keepTogether(pieces: readonly string[]): TextProps {
  return {
    children: pieces.map((piece, index) => (index % 2 === 1 ? joined(piece) : piece)).join(''),
    // A screen reader would stumble over the joiners.
    accessibilityLabel: pieces.join(''),
  };
}
