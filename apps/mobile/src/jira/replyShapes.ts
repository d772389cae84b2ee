import * as v from '@badrap/valita';

/** The shape of a reply, and how it becomes one of our own types. */
export type Reply<Output> = v.Type<Output>;

/** Jira leaves a member out, or sends null, to say the same thing. */
export function orElse<Value, Otherwise>(
  shape: Reply<Value>,
  otherwise: Otherwise
): Reply<Value | Otherwise> {
  return shape
    .nullable()
    .optional()
    .map((value) => value ?? otherwise) as Reply<Value | Otherwise>;
}

export const maybeText = orElse(v.string(), null);

/** Jira's offsets have no colon, which `Date.parse` need not accept. */
export const instant: Reply<number> = v
  .string()
  .assert((text) => /T.*(?:Z|[+-]\d\d:?\d\d)$/.test(text))
  .map((text) => Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')))
  .assert(Number.isFinite);

/** Members that the shape does not name are dropped. */
export function parseReply<Output>(shape: Reply<Output>, data: unknown): v.ValitaResult<Output> {
  return shape.try(data, { mode: 'strip' });
}

/** Reads one reply by two shapes, and joins the results. */
export function both<One extends object, Other extends object>(
  one: Reply<One>,
  other: Reply<Other>
): Reply<One & Other> {
  return v.unknown().chain((raw): v.ValitaResult<One & Other> => {
    const [first, second] = [parseReply(one, raw), parseReply(other, raw)];
    if (!first.ok) return first;
    return second.ok ? v.ok({ ...first.value, ...second.value }) : second;
  });
}
