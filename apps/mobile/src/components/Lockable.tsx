import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ComponentPropsWithRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, TextInput, View, type ViewProps } from 'react-native';

/** A ref, so that locking a group renders none of the buttons in it. */
export const LockRefContext = createContext<RefObject<boolean> | null>(null);
const IsLockedContext = createContext(false);

type Props = Pick<ViewProps, 'style' | 'children'> & Readonly<{ isLocked: boolean }>;

/** Dims a group of controls. Its buttons ignore every press, and its inputs take no text. */
export function Lockable({ isLocked, style, children }: Props): ReactElement {
  const lockRef = useRef(isLocked);
  useLayoutEffect(() => void (lockRef.current = isLocked), [isLocked]);
  return (
    <View aria-disabled={isLocked} collapsable={false} style={[style, isLocked && styles.locked]}>
      <LockRefContext value={lockRef}>
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </LockRefContext>
    </View>
  );
}

/** Reads the lock by itself, so that the field around it does not render. */
export function LockableInput({
  editable = true,
  ...rest
}: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  return <TextInput {...rest} editable={!use(IsLockedContext) && editable} />;
}

const styles = StyleSheet.create({
  locked: { opacity: 0.6 },
});
