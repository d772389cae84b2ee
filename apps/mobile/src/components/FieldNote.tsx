import type { ReactElement } from 'react';

import type { InputProblem } from '../domain/problems';
import { describeProblem } from '../i18n/describeProblem';
import { useWording } from '../i18n/WordingProvider';
import { Label } from './Label';

type Props = Readonly<{ problem: InputProblem | undefined; hint?: string; errorID?: string }>;

/** The line under a field: its problem, or else its hint. */
export function FieldNote({ problem, hint, errorID }: Props): ReactElement | null {
  const { t } = useWording();
  if (problem) {
    return (
      <Label testID={errorID} role="alert" type="note" tone="critical">
        {describeProblem(t, { code: problem })}
      </Label>
    );
  }
  return hint ? (
    <Label type="note" tone="inkMuted">
      {hint}
    </Label>
  ) : null;
}
