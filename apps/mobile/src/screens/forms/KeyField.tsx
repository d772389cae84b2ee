import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { VERBATIM } from '../../components/TextField';
import { useI18n } from '../../i18n/I18nProvider';
import { tidyIssueKey } from '../../validation/issueKey';
import { FormField, type FormFieldProps } from './FormField';

export function KeyField<Form extends FieldValues, Value>(
  props: Omit<FormFieldProps<Form, Value>, 'label'>
): ReactElement {
  const { t } = useI18n();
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
