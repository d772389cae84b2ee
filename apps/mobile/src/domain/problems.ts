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
  | 'changed'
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

const REFUSALS: readonly ProblemCode[] = ['refused', 'forbidden', 'notFound'];

/** Whether Jira has said no to the request itself, so that the user must correct it. */
export function isRefusal({ code }: Problem): boolean {
  return REFUSALS.includes(code);
}

/** A dead token proves nothing: where anonymous users may write, Jira still saves. */
export function provesUnsaved(problem: Problem): boolean {
  return isRefusal(problem) || problem.code === 'rateLimited' || problem.code === 'storageFailed';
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
  'wipeFailed',
  'rateLimited',
];

export function isWorthRetrying({ code }: Problem): boolean {
  return PASSING_TROUBLE.includes(code);
}
