import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import type { Period } from '../../domain/periods';
import { selectLoad } from '../../state/periodSelectors';
import { ProblemBanner } from './ProblemBanner';

type Props = Readonly<{ period: Period; onRetry: () => void }>;

/** Why the period could not be read. */
export function LoadBanner({ period, onRetry }: Props): ReactElement {
  const problem = useAppSelector((state) => selectLoad(state, period).problem);
  return <ProblemBanner problem={problem} onRetry={onRetry} />;
}
