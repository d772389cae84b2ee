import { dayOf } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import { statusOf } from '../../domain/pendingWrites';
import { describeWrite } from '../../i18n/describeWrite';
import type { I18n } from '../../i18n/I18nProvider';
import type { RootState } from '../../state/root';
import { selectPending } from '../../state/writeSelectors';

/** The toast's text. One about a card is worked out from its record, so the two always agree. */
export function describeNotice(i18n: I18n, state: RootState): string | null {
  const { t, format } = i18n;
  const { toast: notice, clock } = state;
  if (!notice) return null;
  if (notice.code === 'needsAttention') {
    const pending = selectPending(state, notice.pendingId);
    if (pending?.closedAt !== null) return null;
    const { line } = describeWrite(i18n, pending.write, statusOf(pending), clock.today);
    return t('notice.needsAttention', { write: line });
  }
  if (notice.code === 'logged') {
    const { issueKey, work } = notice.write;
    const day = dayOf(work.started);
    const values = { issueKey, duration: format.duration(work.timeSpentSeconds) };
    return day === clock.today
      ? t('notice.logged', values)
      : t('notice.loggedOn', { ...values, day: format.day(day, clock.today) });
  }
  if (notice.code === 'entryMoved')
    return t('notice.entryMoved', { day: format.day(dayOf(notice.started), clock.today) });
  if ('issueKey' in notice) return t(`notice.${notice.code}`, { issueKey: notice.issueKey });
  return t(`notice.${notice.code}`, { limit: LIMITS.favorites });
}
