import { useCallback } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { draftEdited } from '../../state/draft';
import { useStack } from '../routes';

/** Goes to Home with the key filled in. The rest of the draft stays. */
export function useLogOn(): (issueKey: string) => void {
  const dispatch = useAppDispatch();
  const stack = useStack();
  return useCallback(
    (issueKey) => {
      dispatch(draftEdited({ issueKey }));
      stack.navigate('tabs', { screen: 'home' }, { pop: true });
    },
    [dispatch, stack]
  );
}
