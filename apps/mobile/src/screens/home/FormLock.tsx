import type { ReactElement, ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { Lockable } from '../../components/Lockable';
import { selectIsSending } from '../../state/writeSelectors';

/** Each part of the form asks for itself, so that a submit does not render all of Home. */
export function useIsSending(): boolean {
  return useAppSelector((state) => selectIsSending(state, 'entry'));
}

export function FormLock({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return <Lockable isLocked={useIsSending()}>{children}</Lockable>;
}
