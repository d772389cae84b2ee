import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { layout } from '../../components/layout';
import { monthOf } from '../../domain/days';
import type { WorklogEntry } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { selectEntries } from '../../state/periodSelectors';
import { LoadBanner } from '../feedback/LoadBanner';
import { Page } from '../layout/Page';
import { TotalPanel } from '../totals/TotalPanel';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { useSheet } from '../hooks/useSheet';
import type { StackProps } from '../routes';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';

export function DayScreen({ route, navigation }: StackProps<'day'>): ReactElement {
  const { t, format } = useI18n();
  const { day } = route.params;
  const month = monthOf(day);
  const refresh = usePeriodLoader(month);
  const today = useAppSelector((state) => state.clock.today);
  const entries = useAppSelector((state) => selectEntries(state, day));
  const editor = useSheet<WorklogEntry>();

  return (
    <Page
      holdsList
      title={format.day(day, today)}
      onBack={navigation.goBack}
      banner={!editor.isOpen && <LoadBanner period={month} onRetry={refresh} />}
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} onPress={editor.open} />}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <TotalPanel
            id="day"
            caption={t('day.total')}
            period={day}
            loadedWith={month}
            onRefresh={refresh}
          />
        }
      />
      {editor.subject && (
        <EntrySheet
          key={editor.key}
          entry={editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </Page>
  );
}
