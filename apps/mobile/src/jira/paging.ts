import { LIMITS } from '../domain/limits';
import { ProblemError } from '../domain/problems';

type Page<Item> = Readonly<{ total: number; items: readonly Item[] }>;

/** Gives the whole list or fails: a part of it would make a wrong total. */
export async function readAllPages<Item extends Readonly<{ id: string }>>(
  readPage: (startAt: number) => Promise<Page<Item>>
): Promise<Item[]> {
  const { total, items } = await readPage(0);
  if (total > items.length * LIMITS.pages && items.length > 0) {
    throw new ProblemError({ code: 'tooMuchData' });
  }
  const held = new Map(items.map((item) => [item.id, item]));
  while (held.size < total) {
    const sizeBefore = held.size;
    const page = await readPage(sizeBefore);
    page.items.forEach((item) => held.set(item.id, item));
    // A list that changes between pages shifts, and an item can fall between two of them.
    if (page.total !== total || held.size === sizeBefore) {
      throw new ProblemError({ code: 'badReply' });
    }
  }
  return [...held.values()];
}
