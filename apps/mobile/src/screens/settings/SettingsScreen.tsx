import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { clearCache } from '../../application/settings';
import { signOut } from '../../application/signIn';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Glyph } from '../../components/Glyph';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useWording } from '../../i18n/WordingProvider';
import { FactRow } from '../parts/FactRow';
import { LanguageList } from '../parts/LanguageList';
import { Page } from '../parts/Page';

export function SettingsScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const connection = useAppSelector((state) => state.session.connection);
  const [isAsking, setIsAsking] = useState(false);
  const stopAsking = (): void => setIsAsking(false);

  return (
    <Page title={t('tab.settings')}>
      <LanguageList />

      <SectionTitle glyph="account-outline" title={t('settings.account')} />
      <Panel holdsRows>
        <FactRow isFirst name={t('settings.server')} value={connection?.baseUrl} />
        <FactRow
          name={t('settings.account')}
          value={connection && `${connection.displayName} (${connection.accountName})`}
        />
        <PanelRow
          testID="sign-out"
          onPress={() => setIsAsking(true)}
          trailing={<Glyph name="logout" tone="critical" />}
        >
          <Label type="row" tone="critical">
            {t('settings.signOut')}
          </Label>
        </PanelRow>
      </Panel>

      <SectionTitle glyph="database-outline" title={t('settings.data')} />
      <Panel holdsRows>
        <PanelRow
          isFirst
          testID="clear-cache"
          onPress={() => dispatch(clearCache())}
          trailing={<Glyph name="broom" />}
        >
          <Label type="row">{t('settings.clearCache')}</Label>
          <Label type="note" tone="inkMuted">
            {t('settings.clearCacheHint')}
          </Label>
        </PanelRow>
      </Panel>

      <ConfirmSheet
        isOpen={isAsking}
        title={t('settings.signOutQuestion')}
        consequence={t('settings.signOutHint')}
        action={t('settings.signOut')}
        onConfirm={() => void dispatch(signOut())}
        onCancel={stopAsking}
      />
    </Page>
  );
}
