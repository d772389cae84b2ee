import uniqueId from 'lodash/uniqueId';
import { useCallback } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { editDraft } from '../../application/logForm/editDraft';
import { untieForm } from '../../application/writes/updatePending';
import { useStack } from '../routes';

/** Goes to Home's time field with the key filled in. The rest of the draft stays. */
export function useLogOn(): (issueKey: string) => void {
  const dispatch = useAppDispatch();
  const stack = useStack();
  return useCallback(
    (issueKey) => {
      // From here, no refusal on Home is in view, so this is no correction of it.
      dispatch(untieForm('entry'));
      dispatch(editDraft({ issueKey }));
      stack.navigate('tabs', { screen: 'home', params: { focusTime: uniqueId() } }, { pop: true });
    },
    [dispatch, stack]
  );
}
