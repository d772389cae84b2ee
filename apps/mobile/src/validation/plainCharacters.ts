const FULL_WIDTH = /[\uff01-\uffef]+/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

/**
 * Undoes what a Japanese or Chinese keyboard, or a paste, does to ASCII.
 * NFKC on the whole text would also turn `1²` into `12`.
 */
export function plainCharacters(text: string): string {
  return text
    .replace(FULL_WIDTH, (run) => run.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(/。/g, '.')
    .replace(/[ー‐‑‒–—―−]/g, '-')
    .trim();
}
