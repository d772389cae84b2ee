import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { AboveAll, SHEET_GUTTER, SheetTitle } from './sheetParts';

type Props = Readonly<{
  title: string;
  onClose: () => void;
  /** False while a swipe would lose what was typed. */
  closesOnSwipe?: boolean;
  children: ReactNode;
}>;

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, closesOnSwipe = true, children }: Props): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <AboveAll>
      <BottomSheet
        index={0}
        enablePanDownToClose={closesOnSwipe}
        onClose={onClose}
        backgroundStyle={{ backgroundColor: palette.surface }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * 0.85 - keyboardHeight }}
          contentContainerStyle={[styles.content, { paddingBottom: SPACE.gutter + bottom }]}
        >
          <SheetTitle title={title} />
          {children}
        </ScrollView>
      </BottomSheet>
    </AboveAll>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.gap,
    paddingTop: SPACE.gap,
    paddingHorizontal: SHEET_GUTTER,
  },
});
