import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { addFavoriteByKey } from '../../application/issues/favorites';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { parseKeyForm } from '../../validation/issueForms';
import { tidyIssueKey } from '../../validation/issueKey';
import { KeyField } from '../forms/KeyField';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useRequest } from '../hooks/useRequest';
import { useValidatedForm } from '../forms/useValidatedForm';
import { FavoriteList } from './FavoriteList';

export function FavoritesScreen(): ReactElement {
  const { t } = useI18n();
  const form = useValidatedForm({ issueKey: '' }, parseKeyForm, 'favorite');
  const request = useRequest();

  const add = form.handleSubmit(async ({ issueKey }) => {
    Keyboard.dismiss();
    const outcome = await request.run(addFavoriteByKey(issueKey));
    const isStillTyped = tidyIssueKey(form.getValues('issueKey')) === issueKey;
    if (outcome.status === 'done' && outcome.value && isStillTyped) form.setValue('issueKey', '');
  }, request.forget);

  return (
    <Page
      holdsList
      title={t('tab.favorites')}
      banner={<ProblemBanner problem={request.problem} onRetry={add} />}
    >
      <FavoriteList>
        <Panel>
          <KeyField
            form={form}
            name="issueKey"
            testID="favorite-add-key"
            onEdit={request.forgetRefusal}
            returnKeyType="done"
            onSubmitEditing={() => void add()}
            beside={
              <ActionButton
                testID="favorite-add-submit"
                label={t('favorites.add')}
                isLoading={request.isLoading}
                onPress={add}
              />
            }
          />
        </Panel>
      </FavoriteList>
    </Page>
  );
}
