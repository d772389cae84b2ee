import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppIcon } from '../../components/AppIcon';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import type { IssueQuery } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import type { SearchForm } from '../../validation/issueForms';
import { FormField } from '../forms/FormField';
import type { ValidatedForm } from '../forms/useValidatedForm';

type Props = Readonly<{
  form: ValidatedForm<SearchForm, IssueQuery>;
  isLoading: boolean;
  onSubmit: () => void;
  onEdit: () => void;
  onFilter: () => void;
}>;

export function SearchFields({ form, isLoading, onSubmit, onEdit, onFilter }: Props): ReactElement {
  const { t } = useI18n();
  const { field: storiesOnly } = useController({ control: form.control, name: 'storiesOnly' });
  const searchable = {
    ...VERBATIM,
    form,
    returnKeyType: 'search',
    onEdit,
    onSubmitEditing: onSubmit,
  } as const;

  return (
    <Panel>
      <FormField
        {...searchable}
        name="keyword"
        testID="search-keyword"
        label={t('search.keyword')}
        placeholder={t('search.keywordHint')}
      />
      <FormField
        {...searchable}
        name="manager"
        testID="search-manager"
        label={t('search.manager')}
        hint={t('search.managerHint')}
      />
      <View style={layout.wrappingRow}>
        <Touchable
          testID="search-stories-only"
          role="checkbox"
          aria-checked={storiesOnly.value}
          onPress={() => {
            storiesOnly.onChange(!storiesOnly.value);
            onFilter();
          }}
          style={[layout.row, layout.grow, layout.shrink]}
        >
          <AppIcon
            name={storiesOnly.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={storiesOnly.value ? 'brand' : 'outline'}
          />
          <Label type="row" style={layout.shrink}>
            {t('search.storiesOnly')}
          </Label>
        </Touchable>
        <ActionButton
          testID="search-submit"
          icon="magnify"
          label={t('search.submit')}
          showsSpinner={isLoading}
          onPress={onSubmit}
          style={layout.grow}
        />
      </View>
    </Panel>
  );
}
