const UNSPACED_SCRIPTS = '\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';
const UNSPACED_RUN = new RegExp(`[${UNSPACED_SCRIPTS}]+`, 'g');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED_SCRIPTS}]`);
// The blocks that hold letters and digits. `\p{L}` would add large tables to the bundle.
const LETTERS = '[a-z\\d\\u00c0-\\u1fff\\u3005\\u3040-\\u30fa\\u30fc-\\ufaff]+';
// Jira's index keeps a dot, apostrophe or underscore inside a word (v1.2, don't).
const WORD = new RegExp(`${LETTERS}(?:[._']${LETTERS})*`, 'g');

/** Puts spaces around Chinese and Japanese, so that `請求書PDF` is two words. */
export function spaceRuns(text: string): string {
  return text.normalize('NFKC').replace(UNSPACED_RUN, ' $& ');
}

/** A keyword as lower-case words that hold no search syntax. */
export function searchWords(text: string): string[] {
  return spaceRuns(text).toLowerCase().match(WORD) ?? [];
}

/** Chinese and Japanese, which Jira's index cuts into characters and not words. */
export function isUnspacedRun(word: string): boolean {
  return STARTS_UNSPACED.test(word);
}

/** Removes the differences of width, case, dash and apostrophe that keyboards make. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ー‐‑‒–—―−]/g, '-')
    .replace(/’/g, "'");
}
