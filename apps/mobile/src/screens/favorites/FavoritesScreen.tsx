import type { ReactElement } from 'react';

import { addFavoriteByKey } from '../../application/favorites';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { useWording } from '../../i18n/WordingProvider';
import { readKeyForm } from '../../validation/issueForms';
import { tidyIssueKey } from '../../validation/issueKey';
import { KeyField } from '../parts/KeyField';
import { Page } from '../parts/Page';
import { ProblemBanner } from '../parts/ProblemBanner';
import { useAttempt } from '../parts/useAttempt';
import { useRuledForm } from '../parts/useRuledForm';
import { FavoriteList } from './FavoriteList';

export function FavoritesScreen(): ReactElement {
  const { t } = useWording();
  const form = useRuledForm({ issueKey: '' }, readKeyForm);
  const attempt = useAttempt();

  const add = form.handleSubmit(async ({ issueKey }) => {
    const outcome = await attempt.run(addFavoriteByKey(issueKey));
    const isStillTyped = tidyIssueKey(form.getValues('issueKey')) === issueKey;
    if (outcome.status === 'done' && outcome.value && isStillTyped) form.setValue('issueKey', '');
  }, attempt.forget);

  return (
    <Page
      holdsList
      title={t('tab.favorites')}
      banner={<ProblemBanner problem={attempt.problem} onRetry={add} />}
    >
      <FavoriteList>
        <Panel>
          <KeyField
            form={form}
            name="issueKey"
            testID="favorite-add-key"
            returnKeyType="done"
            onSubmitEditing={() => add()}
            beside={
              <ActionButton
                testID="favorite-add-submit"
                label={t('favorites.add')}
                isBusy={attempt.isBusy}
                onPress={add}
              />
            }
          />
        </Panel>
      </FavoriteList>
    </Page>
  );
}
