import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { layout } from '../../components/layout';
import { monthOf } from '../../domain/days';
import type { WorklogEntry } from '../../domain/records';
import { useWording } from '../../i18n/WordingProvider';
import { selectEntries } from '../../state/periodSelectors';
import { LoadBanner } from '../parts/LoadBanner';
import { Page } from '../parts/Page';
import { TotalPanel } from '../parts/TotalPanel';
import { usePeriodLoader } from '../parts/usePeriodLoader';
import type { StackProps } from '../routes';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';

export function DayScreen({ route, navigation }: StackProps<'day'>): ReactElement {
  const { t, format } = useWording();
  const { day } = route.params;
  const month = monthOf(day);
  const refresh = usePeriodLoader(month);
  const today = useAppSelector((state) => state.clock.today);
  const entries = useAppSelector((state) => selectEntries(state, day));
  const [editing, setEditing] = useState<WorklogEntry | null>(null);

  return (
    <Page
      holdsList
      title={format.day(day, today)}
      onBack={navigation.goBack}
      banner={!editing && <LoadBanner period={month} onRetry={refresh} />}
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} onPress={setEditing} />}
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
      {editing && <EntrySheet entry={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
