import type { ReactElement } from 'react';

import { Panel } from '../../components/Panel';
import { useWording } from '../../i18n/WordingProvider';
import { FormField } from '../parts/FormField';
import { KeyField } from '../parts/KeyField';
import { TimeField } from '../parts/TimeField';
import type { DraftForm } from './useDraftForm';
import { WhenFields } from './WhenFields';

type Props = Readonly<{ form: DraftForm; onSubmit: () => void }>;

export function LogFields({ form, onSubmit }: Props): ReactElement {
  const { t } = useWording();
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
