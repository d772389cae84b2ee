import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../i18n/I18nProvider';
import { HEIGHT, MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { layout } from './layout';
import { ScrollArea } from './ScrollArea';
import { ignoringSecondTap, TapShield } from './TapShield';

type Props = Readonly<{
  isOpen: boolean;
  title: string;
  /** Android's Back, a tap outside, or the close button. The sheet stays until `isOpen` is false. */
  onRequestClose: () => void;
  /** Names what the sheet holds now, where that can change. */
  step?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}>;

/** Built on Modal, which is the same on both phones and which the keyboard library follows. */
export function Sheet(props: Props): ReactElement {
  const { isOpen, title, onRequestClose, step, footer, children } = props;
  const { t } = useI18n();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={ignoringSecondTap(onRequestClose)}
          style={[layout.fill, { minHeight: top + SPACE.tight }]}
        />
        <View
          onAccessibilityEscape={onRequestClose}
          style={[styles.sheet, { backgroundColor: palette.surface, paddingBottom: bottom }]}
        >
          <View style={styles.heading}>
            <Label
              role="heading"
              type="header"
              maxFontSizeMultiplier={MAX_SCALE.wide}
              style={layout.fill}
            >
              {title}
            </Label>
            <IconButton
              testID="sheet-close"
              icon="close"
              tone="inkMuted"
              label={t('action.close')}
              onPress={onRequestClose}
            />
          </View>
          <ScrollArea key={step} contentContainerStyle={layout.page}>
            {children}
          </ScrollArea>
          {footer && <View style={layout.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  heading: {
    minHeight: HEIGHT.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.hair,
  },
});
