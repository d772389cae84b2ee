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

/** Members that the shape does not name are dropped. */
export function parseReply<Output>(shape: Reply<Output>, data: unknown): v.ValitaResult<Output> {
  return shape.try(data, { mode: 'strip' });
}
