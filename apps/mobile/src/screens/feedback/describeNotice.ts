import { dayOf } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import type { DayKey } from '../../domain/types';
import { describeWrite } from '../../i18n/describeWrite';
import type { I18n } from '../../i18n/I18nProvider';
import type { Notice } from '../../state/toast';

export function describeNotice(i18n: I18n, notice: Notice, today: DayKey): string {
  const { t, format } = i18n;
  if (notice.code === 'needsAttention') {
    return t('notice.needsAttention', { write: describeWrite(i18n, notice.write, today) });
  }
  if ('write' in notice) {
    const { issueKey, work } = notice.write;
    const day = dayOf(work.started);
    const values = { issueKey, duration: format.duration(work.timeSpentSeconds) };
    return day === today
      ? t(`notice.${notice.code}`, values)
      : t(`notice.${notice.code}On`, { ...values, day: format.day(day, today) });
  }
  if ('issueKey' in notice) return t(`notice.${notice.code}`, { issueKey: notice.issueKey });
  return t(`notice.${notice.code}`, { limit: LIMITS.favorites });
}
