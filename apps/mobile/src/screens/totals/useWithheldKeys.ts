import { useAppSelector } from '../../application/hooks';
import type { Period } from '../../domain/periods';
import { titleOf } from '../../domain/titles';
import { useI18n } from '../../i18n/I18nProvider';
import { selectRead } from '../../state/periodSelectors';

/** The keys of the issues whose hours Jira would not give for the period. Empty if it gave all. */
export function useWithheldKeys(period: Period): string {
  const { t } = useI18n();
  return useAppSelector((state) =>
    (selectRead(state, period)?.withheldIds ?? [])
      .map((id) => titleOf(state.titles, id).key)
      .sort()
      .join(t('common.listSeparator'))
  );
}
