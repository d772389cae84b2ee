import { isUnsettled, type PendingWrite } from '../../domain/pendingWrites';
import { planSubmit, type SubmitPlan } from '../../domain/planSubmit';
import type { Write } from '../../domain/writes';
import type { JiraContext } from '../useCase';
import { checkIssue } from './checkPending';
import { requestEnd } from './sendTracked';

type Decided = Exclude<SubmitPlan, { action: 'check' }>;

/**
 * Checks the related records at once, and again after any open request has ended. `act` runs with
 * no `await` after the last look, so nothing can be sent in between.
 */
export async function checkThen<Result>(
  context: JiraContext,
  write: Write,
  { related, isConfirmed }: Readonly<{ related: () => PendingWrite[]; isConfirmed: boolean }>,
  act: (plan: Decided) => Result | Promise<Result>
): Promise<Result> {
  const isRelated = ({ id }: PendingWrite): boolean => related().some((each) => each.id === id);
  for (;;) {
    if (related().some(isUnsettled)) await checkIssue(context, write.issueKey, isRelated, true);
    const plan = planSubmit(write, related(), isConfirmed);
    if (plan.action !== 'check') return act(plan);
    await Promise.all(
      related()
        .filter(isUnsettled)
        .map(({ id }) => requestEnd(context, id))
    );
  }
}
