import {
  createContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** A ref, so that locking a group renders none of the controls in it. */
export const LockContext = createContext<RefObject<boolean> | null>(null);

type Props = Readonly<{ isLocked: boolean; children: ReactNode }>;

/** Dims a group of `Touchable`s, and makes them ignore every press. */
export function Lockable({ isLocked, children }: Props): ReactElement {
  const lockRef = useRef(isLocked);
  useLayoutEffect(() => void (lockRef.current = isLocked), [isLocked]);
  return (
    <View aria-disabled={isLocked} collapsable={false} style={isLocked && styles.locked}>
      <LockContext value={lockRef}>{children}</LockContext>
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.6 },
});
