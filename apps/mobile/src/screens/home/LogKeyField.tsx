import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { matchIssues } from '../../application/issues/matchIssues';
import { editDraft } from '../../application/logForm/editDraft';
import { loadRecentDays } from '../../application/totals/backgroundReads';
import { IconButton } from '../../components/IconButton';
import { useScroller } from '../../components/ScrollArea';
import { useI18n } from '../../i18n/I18nProvider';
import { selectSuggestible } from '../../state/suggestionSelectors';
import { selectIsSending } from '../../state/writeSelectors';
import { parseIssueKey } from '../../validation/issueKey';
import { KeyField } from '../forms/KeyField';
import { KeyTitle } from './KeyTitle';
import { Suggestions } from './Suggestions';
import type { LogFormState } from './useLogForm';

type Props = Pick<LogFormState, 'form'> &
  Readonly<{
    isSuggesting: boolean;
    onSuggestingChange: (isSuggesting: boolean) => void;
  }>;

/** The issue key, with the issue's title in its box and suggestions under it. */
export function LogKeyField({ form, isSuggesting, onSuggestingChange }: Props): ReactElement {
  const { t } = useI18n();
  const { dispatch, getState } = useAppStore();
  // False while the list is closed, so that a usual submit does not render this field.
  const mustCloseList = useAppSelector((state) => isSuggesting && selectIsSending(state, 'entry'));
  const scroller = useScroller();
  const ref = useRef<View>(null);
  const value = useAppSelector((state) => state.draft.issueKey);
  // Until the user types, the key left from the last entry does not narrow the suggestions.
  const [typed, setTyped] = useState('');
  const isKey = parseIssueKey(value).ok;

  useEffect(() => {
    if (mustCloseList) onSuggestingChange(false);
    if (!isSuggesting) return undefined;
    const makeRoom = (): void => void (ref.current && scroller?.moveToTop(ref.current));
    if (Keyboard.isVisible()) makeRoom();
    const listeners = [
      Keyboard.addListener('keyboardDidShow', makeRoom),
      Keyboard.addListener('keyboardDidHide', () => onSuggestingChange(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [isSuggesting, mustCloseList, scroller, onSuggestingChange]);

  function change(issueKey: string): void {
    setTyped(issueKey);
    dispatch(editDraft({ issueKey }));
  }

  function finish(issueKey: string): void {
    change(issueKey);
    onSuggestingChange(false);
    form.setFocus('time');
  }

  /** A key stands as typed. Words give way to their only match, or else leave the list open. */
  function onReturn(): void {
    if (isKey || value.trim() === '') return finish(value);
    const [only, another] = matchIssues(selectSuggestible(getState()), value);
    if (only && !another) finish(only.key);
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={() => isSuggesting && ref.current && scroller?.reveal(ref.current)}
    >
      <KeyField
        form={form}
        name="issueKey"
        testID="log-key"
        type="strong"
        value={value}
        onChangeText={change}
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onReturn}
        // Android's Back hides the keyboard but keeps the focus, so the next tap is no new focus.
        onPressIn={() => onSuggestingChange(true)}
        onFocus={() => {
          setTyped('');
          onSuggestingChange(true);
          dispatch(loadRecentDays());
        }}
        subtitle={<KeyTitle typed={value} />}
        trailing={
          value !== '' && (
            <IconButton
              testID="log-key-clear"
              icon="close-circle"
              tone="inkMuted"
              label={t('home.clearKey')}
              onPress={() => {
                change('');
                // The emptied field is a new input, which exists only after this render.
                setTimeout(() => form.setFocus('issueKey'));
              }}
            />
          )
        }
      />
      {isSuggesting && (
        <Suggestions
          typed={typed === value || !isKey ? value : ''}
          current={value}
          onPick={finish}
        />
      )}
    </View>
  );
}
