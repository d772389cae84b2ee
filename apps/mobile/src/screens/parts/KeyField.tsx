import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { VERBATIM } from '../../components/TextField';
import { useWording } from '../../i18n/WordingProvider';
import { tidyIssueKey } from '../../validation/issueKey';
import { FormField, type FormFieldProps } from './FormField';

export function KeyField<Form extends FieldValues, Value>(
  props: Omit<FormFieldProps<Form, Value>, 'label'>
): ReactElement {
  const { t } = useWording();
  return (
    <FormField
      {...props}
      {...VERBATIM}
      autoCapitalize="characters"
      label={t('field.issueKey')}
      placeholder={t('field.keyExample')}
      tidy={tidyIssueKey}
    />
  );
}
