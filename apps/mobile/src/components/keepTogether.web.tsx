import type { TextProps } from 'react-native';

const NO_WRAP = { whiteSpace: 'nowrap' } as const;

/** A browser has a style for this, which leaves the text fit to be copied and searched. */
export function keepTogether(pieces: readonly string[]): TextProps {
  return {
    children: pieces.map((piece, index) =>
      index % 2 === 1 ? (
        <span key={index} style={NO_WRAP}>
          {piece}
        </span>
      ) : (
        piece
      )
    ),
  };
}
