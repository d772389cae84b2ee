import type { ReactElement } from 'react';

import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { FormField } from '../forms/FormField';
import { KeyField } from '../forms/KeyField';
import { TimeField } from '../forms/TimeField';
import type { DraftForm } from './useDraftForm';
import { WhenFields } from './WhenFields';

type Props = Readonly<{ form: DraftForm; onSubmit: () => void }>;

export function LogFields({ form, onSubmit }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Panel>
      <KeyField
        form={form}
        name="issueKey"
        testID="log-key"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('timeText')}
      />
      <TimeField form={form} name="timeText" testID="log-time" onSubmitEditing={onSubmit} />
      <WhenFields />
      <FormField
        form={form}
        name="comment"
        testID="log-comment"
        label={t('field.comment')}
        placeholder={t('field.optional')}
        returnKeyType="done"
      />
    </Panel>
  );
}
