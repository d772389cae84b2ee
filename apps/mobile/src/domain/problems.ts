export type InputProblem =
  | 'keyMissing'
  | 'keyInvalid'
  | 'timeMissing'
  | 'timeTooLong'
  | 'timeRange'
  | 'timeAmbiguousColon'
  | 'timeAmbiguousComma'
  | 'timeInexact'
  | 'timeInDays'
  | 'timeInSeconds'
  | 'timeOfDay'
  | 'timeNegative'
  | 'timeColonMinutes'
  | 'timeUnreadable'
  | 'dateInFuture'
  | 'textTooLong'
  | 'summaryLength'
  | 'urlMissing'
  | 'urlInvalid'
  | 'urlNotHttps'
  | 'urlHasUser'
  | 'tokenMissing'
  | 'tokenInvalid'
  | 'searchMissing'
  | 'keywordNoWords'
  | 'keywordTooLong'
  | 'accountTooLong'
  | 'parentMissing';

export type ProblemCode =
  | InputProblem
  | 'offline'
  | 'unreachable'
  | 'certificate'
  | 'tokenRejected'
  | 'wrongServer'
  | 'signOnPage'
  | 'cloudAddress'
  | 'keychain'
  | 'storageFailed'
  | 'wipeFailed'
  | 'tooSlow'
  | 'notSaved'
  | 'serverError'
  | 'badReply'
  | 'rateLimited'
  | 'refused'
  | 'forbidden'
  | 'notFound'
  | 'entryForbidden'
  | 'entryGone'
  | 'tooMuchData'
  | 'unknownAccount'
  | 'noStoryType'
  | 'subtasksDisabled'
  | 'subtaskTypeMissing'
  | 'parentIsSubtask'
  | 'favoriteExists';

export type FieldRefusal = Readonly<{ id: string; name?: string; message: string }>;

export type Problem = Readonly<{
  code: ProblemCode;
  /** Jira's own words, in the language of the user's Jira profile. */
  reason?: string;
  fields?: readonly FieldRefusal[];
  /** The account that Jira does not know. */
  account?: string;
}>;

export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

/** Thrown into work that belongs to a sign-in which has ended. Nobody is told. */
export class AbandonedError extends Error {}

export function hasProblem(error: unknown, ...codes: ProblemCode[]): error is ProblemError {
  return error instanceof ProblemError && codes.includes(error.problem.code);
}

/** An issue that the user may no longer see answers 404, or 403 with a reason from Jira. */
export function meansIssueIsGone(error: unknown): boolean {
  return (
    hasProblem(error, 'notFound') || (hasProblem(error, 'forbidden') && !!error.problem.reason)
  );
}

/** A `catch` handler that gives some problems the name they have in the caller's context. */
export function renameProblems(
  names: Partial<Record<ProblemCode, ProblemCode>>
): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof ProblemError)) throw error;
    const code = names[error.problem.code];
    throw code ? new ProblemError({ ...error.problem, code }) : error;
  };
}

// A dead token is not among them: where anonymous users may write, Jira still saves.
const DEFINITE_REFUSALS: readonly ProblemCode[] = [
  'rateLimited',
  'refused',
  'forbidden',
  'notFound',
  'entryForbidden',
  'entryGone',
  'storageFailed',
];

/** Whether a write that ended in this problem was certainly not saved. */
export function isDefiniteRefusal({ code }: Problem): boolean {
  return DEFINITE_REFUSALS.includes(code);
}

const PASSING_TROUBLE: readonly ProblemCode[] = [
  'offline',
  'unreachable',
  'certificate',
  'signOnPage',
  'wrongServer',
  'serverError',
  'badReply',
  'tooSlow',
  'notSaved',
  'wipeFailed',
  'rateLimited',
];

export function isWorthRetrying({ code }: Problem): boolean {
  return PASSING_TROUBLE.includes(code);
}
