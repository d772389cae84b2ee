import { LIMITS } from '../domain/limits';
import type { FieldRefusal, Problem, ProblemCode } from '../domain/problems';
import type { PlainKey, Translate } from './messageTypes';

const LIMIT_OF: Partial<Record<ProblemCode, number>> = {
  timeTooLong: LIMITS.timeText,
  textTooLong: LIMITS.longText,
  summaryLength: LIMITS.summary,
  keywordTooLong: LIMITS.keyword,
  accountTooLong: LIMITS.account,
};

const OUR_FIELDS = new Map<string, PlainKey>([
  ['summary', 'field.summary'],
  ['description', 'field.description'],
  ['assignee', 'field.assignee'],
  ['parent', 'field.parent'],
  ['issuetype', 'field.type'],
  ['comment', 'field.comment'],
  ['timeLogged', 'field.time'],
  ['started', 'field.start'],
]);

export function describeProblem(t: Translate, { code, account = '' }: Problem): string {
  return t(`problem.${code}`, { limit: LIMIT_OF[code] ?? 0, account });
}

/** Jira's own words, a line for its reason and one for each field that it faults. */
export function jiraReasons(t: Translate, { reason, fields = [] }: Problem): string[] {
  const line = ({ id, name, message }: FieldRefusal): string => {
    const key = OUR_FIELDS.get(id);
    return t('common.labelled', { label: key ? t(key) : (name ?? id), value: message });
  };
  return [...(reason ? [reason] : []), ...fields.map(line)];
}
