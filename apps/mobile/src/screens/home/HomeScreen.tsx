import { use, useEffect, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectDraftDay } from '../../application/logForm/editDraft';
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
import { FormLock } from './FormLock';
import { IncomingEntrySheet } from './IncomingEntrySheet';
import { LogButton } from './LogButton';
import { LogFields } from './LogFields';
import { SummaryPanel } from './SummaryPanel';
import { useBackgroundReads } from './useBackgroundReads';
import { useIsShortScreen } from './useIsShortScreen';
import { useLogForm } from './useLogForm';

export function HomeScreen({ route, navigation }: HomeProps): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const isDemo = use(DemoContext) !== null;
  const today = useAppSelector((state) => state.clock.today);
  const day = useAppSelector(selectDraftDay);
  const loads = [usePeriodLoader(today), usePeriodLoader(day === today ? null : day)];
  const load = {
    problem: loads.find(({ problem }) => problem)?.problem ?? null,
    onRetry: () => loads.forEach(({ onRetry }) => onRetry()),
  };
  const isShort = useIsShortScreen();
  const { form, submit } = useLogForm();
  useBackgroundReads(today);

  const focusTime = route.params?.focusTime;
  useEffect(() => {
    if (focusTime) form.setFocus('time');
  }, [form, focusTime]);

  function refresh(): void {
    loads.forEach((each) => each.refresh());
    void dispatch(refreshFavoriteTitles());
  }

  return (
    <Page
      title={isShort ? null : format.day(day, today)}
      isDense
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
      <SummaryPanel day={day} today={today} onRefresh={refresh} />
      <FormLock>
        <LogFields form={form} onSubmit={submit} />
        <FavoriteChips />
      </FormLock>
      <IncomingEntrySheet route={route} navigation={navigation} />
    </Page>
  );
}
