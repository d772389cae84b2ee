import type { ReactElement } from 'react';

import type { InputProblem } from '../domain/problems';
import { describeProblem } from '../i18n/describeProblem';
import { useI18n } from '../i18n/I18nProvider';
import { Announcement } from './Announcement';
import { Label } from './Label';

type Props = Readonly<{
  problem: InputProblem | undefined;
  /** Changes with each refused submit, so that a repeated problem is announced again. */
  refusal?: unknown;
  hint?: string;
  errorID?: string;
}>;

/** The line under a field: its problem, or else its hint. */
export function FieldNote({ problem, refusal, hint, errorID }: Props): ReactElement | null {
  const { t } = useI18n();
  if (problem) {
    const message = describeProblem(t, { code: problem });
    return (
      <Announcement message={message} cause={refusal ?? problem}>
        <Label testID={errorID} type="note" tone="critical">
          {message}
        </Label>
      </Announcement>
    );
  }
  return hint ? (
    <Label type="note" tone="inkMuted">
      {hint}
    </Label>
  ) : null;
}
