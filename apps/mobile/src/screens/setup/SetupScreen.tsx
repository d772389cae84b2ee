import { use, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Image, Keyboard, Linking, StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { signIn, signOut } from '../../application/session/signIn';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import type { Problem } from '../../domain/problems';
import { useI18n } from '../../i18n/I18nProvider';
import type { SessionState } from '../../state/session';
import { RADIUS, SPACE } from '../../theme/metrics';
import { parseServerUrl, parseSignInForm } from '../../validation/signInForm';
import { DemoContext } from '../DemoContext';
import { FormField } from '../forms/FormField';
import { UnreadableDataNotice } from '../feedback/UnreadableDataNotice';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useRequest } from '../hooks/useRequest';
import { useValidatedForm } from '../forms/useValidatedForm';
import { SignOutSheet } from '../settings/SignOutSheet';
import { LanguageChips } from './LanguageChips';
import { TokenHelp } from './TokenHelp';

const TOKEN_PAGE =
  '/secure/ViewProfile.jspa?selectedTab=com.atlassian.pats.pats-plugin:jira-user-personal-access-tokens';

/** Why the user is here, where it is not a first launch. */
const REASONS: Partial<Record<SessionState['status'], Problem>> = {
  tokenRejected: { code: 'tokenRejected' },
  wipeFailed: { code: 'wipeFailed' },
};

export function SetupScreen(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const demo = use(DemoContext);
  const { connection, status } = useAppSelector((state) => state.session);
  const blank = demo ?? { url: '', token: '' };
  const form = useValidatedForm({ ...blank, url: connection?.baseUrl ?? blank.url }, (values) =>
    parseSignInForm(values, connection?.baseUrl)
  );
  const { submitCount, errors } = useFormState({ control: form.control });
  const request = useRequest();
  const [isTokenShown, setIsTokenShown] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const hasTried = submitCount > 0 || request.isLoading || !!errors.url;
  const problem = hasTried ? request.problem : (REASONS[status] ?? null);

  const connect = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    await request.run(signIn(values));
  }, request.forget);

  function openTokenPage(): void {
    const url = parseServerUrl(form.getValues('url'));
    if (url.ok) return void Linking.openURL(url.value + TOKEN_PAGE);
    request.forget();
    form.setError('url', { type: url.problem });
  }

  return (
    <Page
      title={t('app.name')}
      mark={
        <Image aria-hidden source={require('../../../assets/app-icon.png')} style={styles.mark} />
      }
      footer={
        <ActionButton
          testID="setup-submit"
          label={t('setup.connect')}
          isLoading={request.isLoading}
          onPress={connect}
        />
      }
    >
      <LanguageChips />
      <UnreadableDataNotice />
      <ProblemBanner
        messageID="setup-error"
        problem={problem}
        onRetry={problem === REASONS.wipeFailed ? () => dispatch(signOut()) : connect}
      />
      {demo ? (
        <Callout tone="brand" icon="flask-outline" message={t('app.demo')} />
      ) : (
        <Label tone="inkMuted">{t('setup.intro')}</Label>
      )}
      <Panel>
        <FormField
          {...VERBATIM}
          form={form}
          name="url"
          testID="setup-url"
          errorID="setup-error"
          label={t('setup.url')}
          placeholder={t('setup.urlExample')}
          editable={!request.isLoading}
          onEdit={request.forgetRefusal}
          keyboardType="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('token')}
        />
        <FormField
          {...VERBATIM}
          secureTextEntry={!isTokenShown}
          trailing={
            <IconButton
              testID="setup-token-reveal"
              icon={isTokenShown ? 'eye-off-outline' : 'eye-outline'}
              tone="inkMuted"
              label={t(isTokenShown ? 'setup.hideToken' : 'setup.showToken')}
              onPress={() => setIsTokenShown(!isTokenShown)}
            />
          }
          editable={!request.isLoading}
          onEdit={request.forgetRefusal}
          form={form}
          name="token"
          testID="setup-token"
          errorID={errors.url ? undefined : 'setup-error'}
          label={t('setup.token')}
          hint={t(connection ? 'setup.savedTokenHint' : 'setup.tokenHint')}
          returnKeyType="go"
          onSubmitEditing={() => connect()}
        />
      </Panel>
      {connection && (
        <ActionButton
          testID="sign-out"
          look="plainDestructive"
          icon="logout"
          label={t('settings.signOut')}
          onPress={() => setIsAsking(true)}
        />
      )}
      <TokenHelp onOpenJira={openTokenPage} />
      <SignOutSheet
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onSignOut={() => {
          form.reset(blank);
          request.forget();
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: { width: 36, height: 36, marginRight: SPACE.tight, borderRadius: RADIUS.field },
});
