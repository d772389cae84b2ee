import type { ReactElement, ReactNode } from 'react';

import { SPACE } from '../theme/metrics';
import { Label } from './Label';

export const SHEET_GUTTER: number = SPACE.gutter;

export function AboveAll({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return children;
}

export function SheetTitle({ title }: Readonly<{ title: string }>): ReactElement {
  return (
    <Label role="heading" type="header">
      {title}
    </Label>
  );
}
