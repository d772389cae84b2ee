import { useRoute, type RouteProp } from '@react-navigation/native';
import { use, useEffect, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { refreshFavoriteTitles } from '../../application/totals/backgroundReads';
import { Label } from '../../components/Label';
import { useI18n } from '../../i18n/I18nProvider';
import { DemoContext } from '../DemoContext';
import { UnreadableDataNotice } from '../feedback/UnreadableDataNotice';
import { Page } from '../layout/Page';
import type { TabRoutes } from '../routes';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { AddAnotherSheet } from '../writes/AddAnotherSheet';
import { Banners } from '../writes/Banners';
import { FavoriteChips } from './FavoriteChips';
import { LogButton } from './LogButton';
import { LogFields } from './LogFields';
import { OtherDayNotice } from './OtherDayNotice';
import { TodayPanel } from './TodayPanel';
import { useBackgroundReads } from './useBackgroundReads';
import { useLogForm } from './useLogForm';

export function HomeScreen(): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const isDemo = use(DemoContext) !== null;
  const today = useAppSelector((state) => state.clock.today);
  const attemptId = useAppSelector((state) => state.draft.attempt?.id);
  const load = usePeriodLoader(today);
  const { form, write, submit } = useLogForm();
  useBackgroundReads(today);

  const focusTime = useRoute<RouteProp<TabRoutes, 'home'>>().params?.focusTime;
  useEffect(() => {
    if (focusTime) form.setFocus('timeText');
  }, [form, focusTime]);

  function refresh(): void {
    load.refresh();
    void dispatch(refreshFavoriteTitles());
  }

  return (
    <Page
      title={format.day(today, today)}
      action={
        isDemo && (
          <Label type="caption" tone="brand">
            {t('app.demoBadge')}
          </Label>
        )
      }
      banner={
        <>
          <UnreadableDataNotice />
          <Banners
            shows={() => true}
            form={{
              problem: write.problem,
              onRetry: submit,
              standsFor: (pending) => pending.kind === 'entry' && pending.attemptId === attemptId,
            }}
            load={load}
          />
        </>
      }
      footer={<LogButton isLoading={write.isLoading} onPress={submit} />}
    >
      <TodayPanel today={today} onRefresh={refresh} />
      <LogFields form={form} isLocked={write.isLoading} onSubmit={submit} />
      <OtherDayNotice isLocked={write.isLoading} />
      <FavoriteChips isLocked={write.isLoading} />
      <AddAnotherSheet state={write} />
    </Page>
  );
}
