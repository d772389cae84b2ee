import type { ComponentProps, ReactElement } from 'react';

import { Confirmation } from './Confirmation';
import { Sheet } from './Sheet';

type Props = ComponentProps<typeof Confirmation> & Readonly<{ isOpen: boolean; title: string }>;

/** A sheet that asks one question. Closing it in any way is a no. */
export function ConfirmSheet({ isOpen, title, ...question }: Props): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onRequestClose={question.onCancel}>
      <Confirmation {...question} />
    </Sheet>
  );
}
