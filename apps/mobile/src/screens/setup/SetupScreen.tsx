import { use, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, Linking } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { signIn } from '../../application/signIn';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import type { Problem } from '../../domain/problems';
import { useWording } from '../../i18n/WordingProvider';
import { readServerUrl, readSignInForm } from '../../validation/signInForm';
import { DemoContext } from '../parts/DemoContext';
import { FormField } from '../parts/FormField';
import { LanguageList } from '../parts/LanguageList';
import { Page } from '../parts/Page';
import { ProblemBanner } from '../parts/ProblemBanner';
import { useAttempt } from '../parts/useAttempt';
import { useRuledForm } from '../parts/useRuledForm';

const TOKEN_PAGE =
  '/secure/ViewProfile.jspa?selectedTab=com.atlassian.pats.pats-plugin:jira-user-personal-access-tokens';

export function SetupScreen(): ReactElement {
  const { t } = useWording();
  const demo = use(DemoContext);
  const { connection, status } = useAppSelector((state) => state.session);
  const form = useRuledForm(
    { url: connection?.baseUrl ?? demo?.url ?? '', token: demo?.token ?? '' },
    readSignInForm
  );
  const { submitCount, errors } = useFormState({ control: form.control });
  const attempt = useAttempt();
  const isJustRejected =
    status === 'tokenRejected' && submitCount === 0 && !attempt.isBusy && !errors.url;
  const problem: Problem | null = isJustRejected ? { code: 'tokenRejected' } : attempt.problem;

  const connect = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    await attempt.run(signIn(values));
  }, attempt.forget);

  function openTokenPage(): void {
    const url = readServerUrl(form.getValues('url'));
    if (url.ok) return void Linking.openURL(url.value + TOKEN_PAGE);
    attempt.forget();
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
          isBusy={attempt.isBusy}
          onPress={connect}
        />
      }
    >
      {demo ? (
        <Callout tone="brand" glyph="flask-outline" message={t('app.demo')} />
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
          glyph="open-in-new"
          label={t('setup.createToken')}
          onPress={openTokenPage}
        />
      </Panel>
      <LanguageList />
    </Page>
  );
}
