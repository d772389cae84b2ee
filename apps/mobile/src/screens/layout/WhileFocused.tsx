import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Screens stay mounted behind one another, and only the front one may raise an alert. */
export function WhileFocused({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return useIsFocused() ? children : null;
}
