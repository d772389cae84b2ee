import type { InputProblem } from '../domain/problems';

export type Reading<Value> =
  Readonly<{ ok: true; value: Value }> | Readonly<{ ok: false; problem: InputProblem }>;

type FieldProblems<Form> = Partial<Record<keyof Form, InputProblem>>;

export type FormReading<Form, Value> =
  Readonly<{ ok: true; value: Value }> | Readonly<{ ok: false; problems: FieldProblems<Form> }>;

export function accept<Value>(value: Value): Reading<Value> {
  return { ok: true, value };
}

export function refuse(problem: InputProblem): Reading<never> {
  return { ok: false, problem };
}

/** Gives every field's value, or every field's problem. */
export function readFields<Values extends object>(readings: {
  [Name in keyof Values]: Reading<Values[Name]>;
}): FormReading<Values, Values> {
  const value: Partial<Values> = {};
  const problems: FieldProblems<Values> = {};
  for (const name of Object.keys(readings) as (keyof Values)[]) {
    const reading = readings[name];
    if (reading.ok) value[name] = reading.value;
    else problems[name] = reading.problem;
  }
  return Object.keys(problems).length > 0
    ? { ok: false, problems }
    : { ok: true, value: value as Values };
}
