// On the web, @expo/ui's sheet is a vaul dialog with a gutter of its own.
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Drawer } from 'vaul';

import { Label } from './Label';

export const SHEET_GUTTER = 0;

/** A scroll view would clip the dialog's backdrop. */
export function AboveAll({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return createPortal(children, document.body);
}

/** The dialog takes its accessible name from this part. */
export function SheetTitle({ title }: Readonly<{ title: string }>): ReactElement {
  return (
    <Drawer.Title style={{ margin: 0, display: 'flex' }}>
      <Label type="header">{title}</Label>
    </Drawer.Title>
  );
}
