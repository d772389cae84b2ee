import type { InputProblem } from '../domain/problems';

export type ParseResult<Value> =
  Readonly<{ ok: true; value: Value }> | Readonly<{ ok: false; problem: InputProblem }>;

type FieldProblems<Form> = Partial<Record<keyof Form, InputProblem>>;

export type FormResult<Form, Value> =
  Readonly<{ ok: true; value: Value }> | Readonly<{ ok: false; problems: FieldProblems<Form> }>;

export function accept<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function refuse(problem: InputProblem): ParseResult<never> {
  return { ok: false, problem };
}

/** Gives every field's value, or every field's problem. */
export function parseFields<Values extends object>(readings: {
  [Name in keyof Values]: ParseResult<Values[Name]>;
}): FormResult<Values, Values> {
  const value: Partial<Values> = {};
  const problems: FieldProblems<Values> = {};
  for (const name of Object.keys(readings) as (keyof Values)[]) {
    const parsed = readings[name];
    if (parsed.ok) value[name] = parsed.value;
    else problems[name] = parsed.problem;
  }
  return Object.keys(problems).length > 0
    ? { ok: false, problems }
    : { ok: true, value: value as Values };
}
