import { use, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { logWork, type Tap } from '../../application/writes/logWork';
import { Label } from '../../components/Label';
import { useI18n } from '../../i18n/I18nProvider';
import { DemoContext } from '../DemoContext';
import { Page } from '../layout/Page';
import { TotalPanel } from '../totals/TotalPanel';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { FavoriteChips } from './FavoriteChips';
import { HomeBanner } from './HomeBanner';
import { IdenticalWarning } from './IdenticalWarning';
import { LogButton } from './LogButton';
import { LogFields } from './LogFields';
import { useDraftForm } from './useDraftForm';

export function HomeScreen(): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const isDemo = use(DemoContext) !== null;
  const today = useAppSelector((state) => state.clock.today);
  const refresh = usePeriodLoader(today);
  const form = useDraftForm();

  function log(tap: Tap): void {
    // It runs on a faulty form too, to check an entry that is still unconfirmed.
    void dispatch(logWork(tap));
    void form.handleSubmit(() => Keyboard.dismiss())();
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
      banner={<HomeBanner today={today} onResend={() => log('retry')} onRefresh={refresh} />}
      footer={<LogButton onPress={() => log('submit')} />}
    >
      <TotalPanel id="summary" caption={t('home.total')} period={today} onRefresh={refresh} />
      <IdenticalWarning today={today} />
      <LogFields form={form} onSubmit={() => log('submit')} />
      <FavoriteChips onFilled={() => form.setFocus('timeText')} />
    </Page>
  );
}
