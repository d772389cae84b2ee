import { use, useEffect, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { refreshFavoriteTitles } from '../../application/totals/backgroundReads';
import { Label } from '../../components/Label';
import { useI18n } from '../../i18n/I18nProvider';
import { DemoContext } from '../DemoContext';
import { UnreadableDataNotice } from '../feedback/UnreadableDataNotice';
import { Page } from '../layout/Page';
import type { HomeProps } from '../routes';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { Banners } from '../writes/Banners';
import { FavoriteChips } from './FavoriteChips';
import { IncomingEntrySheet } from './IncomingEntrySheet';
import { LogButton } from './LogButton';
import { LogFields } from './LogFields';
import { OtherDayNotice } from './OtherDayNotice';
import { TodayPanel } from './TodayPanel';
import { useBackgroundReads } from './useBackgroundReads';
import { useLogForm } from './useLogForm';

export function HomeScreen({ route, navigation }: HomeProps): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const isDemo = use(DemoContext) !== null;
  const today = useAppSelector((state) => state.clock.today);
  const load = usePeriodLoader(today);
  const { form, submit } = useLogForm();
  useBackgroundReads(today);

  const focusTime = route.params?.focusTime;
  useEffect(() => {
    if (focusTime) form.setFocus('time');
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
          <Banners shows={() => true} load={load} />
        </>
      }
      footer={<LogButton onPress={submit} />}
    >
      <TodayPanel today={today} onRefresh={refresh} />
      <LogFields form={form} onSubmit={submit} />
      <OtherDayNotice />
      <FavoriteChips />
      <IncomingEntrySheet route={route} navigation={navigation} />
    </Page>
  );
}
