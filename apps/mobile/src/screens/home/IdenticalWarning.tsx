import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { Callout } from '../../components/Callout';
import type { DayKey } from '../../domain/records';
import { identicalEntries } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectEntries } from '../../state/periodSelectors';

/** The app deletes nothing by itself, since the user may have meant both. */
export function IdenticalWarning({ today }: Readonly<{ today: DayKey }>): ReactNode {
  const { t } = useI18n();
  const entries = useAppSelector((state) => selectEntries(state, today));
  const [group = []] = identicalEntries(entries ?? []);
  const issueKey = group[0]?.issueKey;
  return (
    issueKey && (
      <Callout
        testID="summary-identical"
        tone="caution"
        icon="content-duplicate"
        message={t('home.identical', { count: group.length, issueKey })}
      />
    )
  );
}
