import { use, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, Linking } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { signIn } from '../../application/session/signIn';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import type { Problem } from '../../domain/problems';
import { useI18n } from '../../i18n/I18nProvider';
import { parseServerUrl, parseSignInForm } from '../../validation/signInForm';
import { DemoContext } from '../DemoContext';
import { FormField } from '../forms/FormField';
import { LanguageList } from '../settings/LanguageList';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useRequest } from '../hooks/useRequest';
import { useValidatedForm } from '../forms/useValidatedForm';

const TOKEN_PAGE =
  '/secure/ViewProfile.jspa?selectedTab=com.atlassian.pats.pats-plugin:jira-user-personal-access-tokens';

export function SetupScreen(): ReactElement {
  const { t } = useI18n();
  const demo = use(DemoContext);
  const { connection, status } = useAppSelector((state) => state.session);
  const form = useValidatedForm(
    { url: connection?.baseUrl ?? demo?.url ?? '', token: demo?.token ?? '' },
    parseSignInForm
  );
  const { submitCount, errors } = useFormState({ control: form.control });
  const request = useRequest();
  const isJustRejected =
    status === 'tokenRejected' && submitCount === 0 && !request.isBusy && !errors.url;
  const problem: Problem | null = isJustRejected ? { code: 'tokenRejected' } : request.problem;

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
      banner={<ProblemBanner messageID="setup-error" problem={problem} onRetry={connect} />}
      footer={
        <ActionButton
          testID="setup-submit"
          label={t('setup.connect')}
          isBusy={request.isBusy}
          onPress={connect}
        />
      }
    >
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
          keyboardType="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('token')}
        />
        <FormField
          {...VERBATIM}
          secureTextEntry
          form={form}
          name="token"
          testID="setup-token"
          errorID={errors.url ? undefined : 'setup-error'}
          label={t('setup.token')}
          hint={t('setup.tokenHint')}
          returnKeyType="go"
          onSubmitEditing={() => connect()}
        />
        <ActionButton
          look="plain"
          icon="open-in-new"
          label={t('setup.createToken')}
          onPress={openTokenPage}
        />
      </Panel>
      <LanguageList />
    </Page>
  );
}
