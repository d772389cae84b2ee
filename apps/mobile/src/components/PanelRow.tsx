import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHT, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> &
  Readonly<{ children: ReactNode; trailing?: ReactNode; isFirst?: boolean }>;

/** One row of a panel. It can be tapped if it has `onPress`. */
export function PanelRow({ children, trailing, isFirst = false, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame
      {...rest}
      style={[styles.row, !isFirst && styles.divided, { borderColor: palette.hairline }]}
    >
      <View style={layout.fill}>{children}</View>
      {trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEIGHT.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: SPACE.tight,
  },
  divided: { borderTopWidth: 1 },
});
