import uniqueId from 'lodash/uniqueId';
import { useCallback } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { editDraft } from '../../application/logForm/editDraft';
import { shieldTaps } from '../../components/TapShield';
import { useStack } from '../routes';

/** Goes to Home's time field with the key filled in. The rest of the draft stays. */
export function useLogOn(): (issueKey: string) => void {
  const dispatch = useAppDispatch();
  const stack = useStack();
  return useCallback(
    (issueKey) => {
      dispatch(editDraft({ issueKey }));
      shieldTaps();
      stack.navigate('tabs', { screen: 'home', params: { focusTime: uniqueId() } }, { pop: true });
    },
    [dispatch, stack]
  );
}
