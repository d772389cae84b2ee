import { LIMITS } from '../domain/limits';
import { ProblemError } from '../domain/problems';

export type Page<Item> = Readonly<{ total: number; items: readonly Item[] }>;

/** Reads on until a page adds nothing, so the result may hold fewer items than its total. */
export async function readAllPages<Item extends Readonly<{ id: string }>>(
  readPage: (startAt: number) => Promise<Page<Item>>
): Promise<Page<Item>> {
  const { total, items } = await readPage(0);
  const held = new Map(items.map((item) => [item.id, item]));
  for (let pages = 1; held.size < total && pages < LIMITS.pages; pages += 1) {
    const sizeBefore = held.size;
    const page = await readPage(sizeBefore);
    // A list that changes between pages shifts, and an item can fall between two of them.
    if (page.total !== total) throw new ProblemError({ code: 'badReply' });
    page.items.forEach((item) => held.set(item.id, item));
    if (held.size === sizeBefore) break;
  }
  return { total, items: [...held.values()] };
}
