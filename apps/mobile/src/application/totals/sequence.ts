import type { Sequence } from '../../domain/worklogCache';

let last: Sequence = 0;

export function nextSequence(): Sequence {
  last += 1;
  return last;
}
