import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { Lockable } from '../../components/Lockable';
import { selectIsSending } from '../../state/writeSelectors';
import { SPACE } from '../../theme/metrics';

export function useIsSending(): boolean {
  return useAppSelector((state) => selectIsSending(state, 'entry'));
}

/** Apart from Home, so that a submit does not render the screen. */
export function FormLock({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <Lockable isLocked={useIsSending()} style={styles.form}>
      {children}
    </Lockable>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.tight },
});
