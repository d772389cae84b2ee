import { createContext, use, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACE } from '../theme/metrics';

type Scroller = Readonly<{
  /** Scrolls just far enough. Of several views asked for at once, the highest wins. */
  reveal: (view: View) => void;
  moveToTop: (view: View) => void;
  /** Keeps the focused field in view while a sheet shrinks above the keyboard. Null ends that. */
  follow: (field: View | null) => void;
}>;

type Box = Readonly<{ top: number; bottom: number }>;

type Props = ScrollViewProps &
  Readonly<{
    /** Keeps the focused input this far above the keyboard. A sheet moves as a whole instead. */
    bottomOffset?: number;
    scrollRef?: RefObject<ScrollView | null>;
  }>;

const ScrollerContext = createContext<Scroller | null>(null);

/** The scroll area around the caller, if there is one. */
export function useScroller(): Scroller | null {
  return use(ScrollerContext);
}

function measure(view: View): Promise<Box> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) =>
      resolve({ top: y - SPACE.tight, bottom: y + height + SPACE.tight })
    )
  );
}

/** A scroll view whose children can ask to be brought into view. */
export function ScrollArea({ scrollRef, ...rest }: Props): ReactElement {
  const isKeyboardAware = rest.bottomOffset !== undefined;
  const Scroll = (isKeyboardAware ? KeyboardAwareScrollView : ScrollView) as typeof ScrollView;
  const frameRef = useRef<View>(null);
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const offsetRef = useRef(0);
  const waitingRef = useRef<View[]>([]);
  const followedRef = useRef<View>(null);

  const scroller = useMemo((): Scroller => {
    async function scroll(
      views: View[],
      distance: (box: Box, frame: Box) => number
    ): Promise<void> {
      if (!frameRef.current) return;
      const [outer, boxes] = await Promise.all([
        measure(frameRef.current),
        Promise.all(views.map(measure)),
      ]);
      const frame = { top: outer.top + SPACE.tight, bottom: outer.bottom - SPACE.tight };
      const highest = boxes.reduce((one, other) => (other.top < one.top ? other : one));
      const by = distance(highest, frame);
      if (by !== 0) ref.current?.scrollTo({ y: offsetRef.current + by });
    }
    function reveal(view: View): void {
      if (waitingRef.current.push(view) > 1) return;
      requestAnimationFrame(() => {
        void scroll(waitingRef.current.splice(0), (box, frame) =>
          Math.min(box.top - frame.top, Math.max(0, box.bottom - frame.bottom))
        );
      });
    }
    return {
      reveal,
      moveToTop: (view) => void scroll([view], (box, frame) => box.top - frame.top),
      follow(field) {
        followedRef.current = isKeyboardAware ? null : field;
        if (followedRef.current) reveal(followedRef.current);
      },
    };
  }, [ref, isKeyboardAware]);
  const onResize = (): void => scroller.follow(followedRef.current);

  return (
    <View ref={frameRef} collapsable={false} onLayout={onResize} style={styles.frame}>
      <ScrollerContext value={scroller}>
        <Scroll
          {...rest}
          ref={ref}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={onResize}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
        />
      </ScrollerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
});
