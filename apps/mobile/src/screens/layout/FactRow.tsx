import type { ReactElement } from 'react';

import { Label, RawText } from '../../components/Label';
import { PanelRow } from '../../components/PanelRow';

type Props = Readonly<{
  name: string;
  /** From Jira or the user. */
  value: string | null | undefined;
  /** Our words for having no value. */
  otherwise?: string;
  isFirst?: boolean;
}>;

export function FactRow({ name, value, otherwise, isFirst }: Props): ReactElement {
  return (
    <PanelRow isFirst={isFirst}>
      <Label type="note" tone="inkMuted">
        {name}
      </Label>
      {value ? <RawText type="row">{value}</RawText> : <Label type="row">{otherwise}</Label>}
    </PanelRow>
  );
}
