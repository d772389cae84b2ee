import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { chooseDate } from '../../application/logForm/editDraft';
import { untieForm } from '../../application/writes/updatePending';
import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layout';
import { dayOf } from '../../domain/days';
import type { Worklog } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { selectEntries } from '../../state/periodSelectors';
import { useSheet } from '../hooks/useSheet';
import { Page } from '../layout/Page';
import { WhileFocused } from '../layout/WhileFocused';
import type { StackProps } from '../routes';
import { TotalPanel } from '../totals/TotalPanel';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { Banners } from '../writes/Banners';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';

export function DayScreen({ route, navigation }: StackProps<'day'>): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const { day } = route.params;
  const load = usePeriodLoader(day);
  const today = useAppSelector((state) => state.clock.today);
  const entries = useAppSelector((state) => selectEntries(state, day));
  const editor = useSheet<Worklog>();

  function logOnDay(): void {
    dispatch(untieForm('entry'));
    dispatch(chooseDate(day));
    navigation.navigate('tabs', { screen: 'home' }, { pop: true });
  }

  return (
    <Page
      holdsList
      title={format.day(day, today)}
      onBack={navigation.goBack}
      footer={
        day <= today && (
          <ActionButton
            testID="day-log"
            icon="clock-plus-outline"
            label={t('day.log')}
            onPress={logOnDay}
          />
        )
      }
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} onPress={editor.open} />}
        contentContainerStyle={layout.page}
        ListHeaderComponentStyle={layout.stack}
        ListHeaderComponent={
          <>
            <WhileFocused>
              {!editor.isOpen && (
                <Banners
                  shows={({ write }) => 'entry' in write && dayOf(write.entry.started) === day}
                  load={load}
                />
              )}
            </WhileFocused>
            <TotalPanel id="day" caption={t('day.total')} period={day} onRefresh={load.refresh} />
          </>
        }
      />
      {editor.subject && (
        <EntrySheet
          key={editor.key}
          opened={editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </Page>
  );
}
