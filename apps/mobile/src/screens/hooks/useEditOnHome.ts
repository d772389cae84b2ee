import type { LogDraft } from '../../domain/types';
import { useStack } from '../routes';

/** Takes an entry to Home's form. The card that it came from, if any, ends once it is there. */
export function useEditOnHome(): (draft: LogDraft, cardId?: string) => void {
  const stack = useStack();
  return (draft, cardId) =>
    stack.navigate('tabs', { screen: 'home', params: { entry: { draft, cardId } } }, { pop: true });
}
