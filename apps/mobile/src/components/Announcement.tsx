import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { announce } from '../i18n/screenReader';
import { useScroller } from './ScrollArea';

type Props = ViewProps &
  Readonly<{
    /** What a screen reader says. */
    message: string;
    /** It is announced again when this changes, but not to null. A translation is no change. */
    cause: unknown;
    /** False for news that no tap of the user's caused. */
    scrollsIntoView?: boolean;
  }>;

/** An error or a result that nobody should miss: it is read out, and scrolled into view. */
export function Announcement({
  message,
  cause,
  scrollsIntoView = true,
  ...rest
}: Props): ReactElement {
  const ref = useRef<View>(null);
  const scroller = useScroller();
  const tell = useEffectEvent(() => {
    // Only a browser reads out the alert role.
    if (Platform.OS !== 'web') announce(message);
    if (scrollsIntoView && ref.current) scroller?.reveal(ref.current);
  });
  useEffect(() => {
    if (cause !== null) tell();
  }, [cause]);
  return <View {...rest} ref={ref} role="alert" collapsable={false} />;
}
