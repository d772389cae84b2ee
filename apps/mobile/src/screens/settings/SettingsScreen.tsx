import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { clearCache } from '../../application/session/settings';
import { AppIcon } from '../../components/AppIcon';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useI18n } from '../../i18n/I18nProvider';
import { FactRow } from '../layout/FactRow';
import { LanguageList } from './LanguageList';
import { Page } from '../layout/Page';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const connection = useAppSelector((state) => state.session.connection);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Page title={t('tab.settings')}>
      <LanguageList />

      <SectionTitle icon="account-outline" title={t('settings.account')} />
      <Panel holdsRows>
        <FactRow isFirst name={t('settings.server')} value={connection?.baseUrl} />
        <FactRow
          name={t('settings.account')}
          value={connection && `${connection.displayName} (${connection.accountName})`}
        />
        <PanelRow
          testID="sign-out"
          onPress={() => setIsAsking(true)}
          trailing={<AppIcon name="logout" tone="critical" />}
        >
          <Label type="row" tone="critical">
            {t('settings.signOut')}
          </Label>
        </PanelRow>
      </Panel>

      <SectionTitle icon="database-outline" title={t('settings.data')} />
      <Panel holdsRows>
        <PanelRow
          isFirst
          testID="clear-cache"
          onPress={() => dispatch(clearCache())}
          trailing={<AppIcon name="broom" />}
        >
          <Label type="row">{t('settings.clearCache')}</Label>
          <Label type="note" tone="inkMuted">
            {t('settings.clearCacheHint')}
          </Label>
        </PanelRow>
      </Panel>

      <SignOutSheet isOpen={isAsking} onClose={() => setIsAsking(false)} />
    </Page>
  );
}
