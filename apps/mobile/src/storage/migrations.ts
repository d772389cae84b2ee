import { fromFormat1 } from './fromFormat1';
import { fromFormat2 } from './fromFormat2';
import type { Row } from './rowFormats';

/** Each turns one row into the rows of the next format, and throws if the row is damaged. */
const MIGRATIONS: readonly ((row: Row) => Row[])[] = [fromFormat1, fromFormat2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Rows migrate one by one, since a row that cannot be read today may be readable tomorrow. */
export function migrate(row: Row, format: number): Row[] {
  return MIGRATIONS.slice(format - 1).reduce((rows, step) => rows.flatMap(step), [row]);
}
