import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { editDraft } from '../../application/logForm/editDraft';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { FormField } from '../forms/FormField';
import { TimeField } from '../forms/TimeField';
import { LogKeyField } from './LogKeyField';
import { QuickDurations } from './QuickDurations';
import type { LogFormState } from './useLogForm';
import { WhenFields } from './WhenFields';
import { YesterdayOffer } from './YesterdayOffer';

type FieldProps = Pick<LogFormState, 'form'> & Readonly<{ onFocus: () => void }>;
type Props = Pick<LogFormState, 'form'> & Readonly<{ onSubmit: () => void }>;

function LogTimeField({ form, onFocus, onSubmit }: FieldProps & Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TimeField
      form={form}
      name="time"
      testID="log-time"
      time={useAppSelector((state) => state.draft.time)}
      onChangeText={(time) => dispatch(editDraft({ time }))}
      onFocus={onFocus}
      onSubmitEditing={onSubmit}
    />
  );
}

function CommentField({ form, onFocus }: FieldProps): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  return (
    <FormField
      form={form}
      name="comment"
      testID="log-comment"
      icon="comment-text-outline"
      label={t('field.comment')}
      placeholder={t('field.comment')}
      value={useAppSelector((state) => state.draft.comment)}
      onChangeText={(comment) => dispatch(editDraft({ comment }))}
      onFocus={onFocus}
      returnKeyType="done"
    />
  );
}

/** Each field reads its own part of the draft, so that a keystroke renders only that field. */
export function LogFields({ form, onSubmit }: Props): ReactElement {
  const palette = usePalette();
  // Not closed on blur: the list would vanish between the press and the release of a tap below it.
  const [isSuggesting, setIsSuggesting] = useState(false);
  const field = { form, onFocus: () => setIsSuggesting(false) };
  return (
    <Panel style={styles.panel}>
      <LogKeyField form={form} isSuggesting={isSuggesting} onSuggestingChange={setIsSuggesting} />
      <LogTimeField {...field} onSubmit={onSubmit} />
      <QuickDurations onFill={field.onFocus} />
      <YesterdayOffer onSubmit={onSubmit} />
      <View>
        <WhenFields />
        <View style={[styles.divided, { borderColor: palette.hairline }]}>
          <CommentField {...field} />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.gap, paddingTop: SPACE.tight, paddingBottom: 0, gap: 6 },
  divided: { borderTopWidth: 1 },
});
