import type { Issue } from './records';
import { searchWords } from './searchWords';

/** Issues that can take a sub-task: those whose key starts so, or whose title has every word. */
export function parentsMatching(
  issues: readonly Issue[],
  keyword: string,
  keyStart: string
): Issue[] {
  const words = searchWords(keyword);
  const key = keyStart.toUpperCase();
  const hasEveryWord = ({ summary }: Issue): boolean => {
    const title = summary.normalize('NFKC').toLowerCase();
    return words.every((word) => title.includes(word));
  };
  return issues
    .filter((issue) => !issue.isSubtask && (issue.key.startsWith(key) || hasEveryWord(issue)))
    .sort((one, other) => Number(other.key === key) - Number(one.key === key));
}
