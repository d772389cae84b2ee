import { useAppSelector } from '../../application/hooks';
import { titleOf } from '../../domain/titles';

/** The key that the issue has now. It changes when the issue is moved. */
export function useIssueKey(issueId: string): string {
  return useAppSelector((state) => titleOf(state.titles, issueId).key);
}
