import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppIcon } from '../../components/AppIcon';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import type { IssueQuery } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { parseSearchForm, type SearchForm } from '../../validation/issueForms';
import { FormField } from '../forms/FormField';
import { useValidatedForm } from '../forms/useValidatedForm';

const BLANK: SearchForm = { keyword: '', manager: '', storiesOnly: false };

export function SearchFields({
  onSearch,
}: Readonly<{ onSearch: (query: IssueQuery) => void }>): ReactElement {
  const { t } = useI18n();
  const form = useValidatedForm(BLANK, parseSearchForm);
  const { field: storiesOnly } = useController({ control: form.control, name: 'storiesOnly' });
  const submit = form.handleSubmit((query) => {
    Keyboard.dismiss();
    onSearch(query);
  });
  const searchable = {
    ...VERBATIM,
    form,
    returnKeyType: 'search',
    onSubmitEditing: () => submit(),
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
          onPress={() => storiesOnly.onChange(!storiesOnly.value)}
          style={[layout.row, styles.grow]}
        >
          <AppIcon
            name={storiesOnly.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={storiesOnly.value ? 'brand' : 'outline'}
          />
          <Label type="row">{t('search.storiesOnly')}</Label>
        </Touchable>
        <ActionButton
          testID="search-submit"
          icon="magnify"
          label={t('search.submit')}
          onPress={submit}
          style={styles.grow}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
