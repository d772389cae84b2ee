import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { ScrollArea } from '../../components/ScrollArea';
import { useI18n } from '../../i18n/I18nProvider';
import { HEIGHT, MAX_SCALE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { Toast } from '../feedback/Toast';
import { WhileFocused } from './WhileFocused';

type Props = Readonly<{
  /** Null leaves the heading out. */
  title: string | null;
  /** Smaller gaps, for a page that should not have to scroll. */
  isDense?: boolean;
  onBack?: () => void;
  action?: ReactNode;
  /** Before the title. */
  mark?: ReactNode;
  /** Above the banner, which therefore never moves it. */
  toolbar?: ReactNode;
  /** At the top of what scrolls, or fixed above a list. */
  banner?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** The children are a list that does its own scrolling. */
  holdsList?: boolean;
  children: ReactNode;
}>;

// Kept free whether or not a toast shows, since measuring it would render the page again.
const TOAST_ROOM = 2 * HEIGHT.field;

export function Page({
  title,
  isDense = false,
  onBack,
  action,
  mark,
  toolbar,
  banner,
  footer,
  holdsList = false,
  children,
}: Props): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const ground = { backgroundColor: palette.canvas };
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View style={[layout.fill, ground, clearance]}>
      {title !== null && (
        <View style={[styles.heading, onBack && styles.headingWithBack]}>
          {onBack && (
            <WhileFocused>
              <IconButton
                testID="back"
                icon="arrow-left"
                label={t('action.back')}
                onPress={onBack}
              />
            </WhileFocused>
          )}
          {mark}
          <Label
            role="heading"
            maxFontSizeMultiplier={MAX_SCALE.tight}
            type={onBack ? 'header' : 'title'}
            style={layout.fill}
          >
            {title}
          </Label>
          {action}
        </View>
      )}
      {toolbar && <View style={styles.fixed}>{toolbar}</View>}
      {holdsList ? (
        <>
          <WhileFocused>
            <View style={[layout.stack, styles.fixed]}>{banner}</View>
          </WhileFocused>
          {children}
        </>
      ) : (
        <ScrollArea
          scrollRef={scrollRef}
          bottomOffset={footerHeight + TOAST_ROOM}
          contentContainerStyle={[layout.page, isDense && styles.dense]}
        >
          <WhileFocused>{banner}</WhileFocused>
          {children}
        </ScrollArea>
      )}
      <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
        <View style={ground}>
          <WhileFocused>
            <Toast />
          </WhileFocused>
          {footer && (
            <View
              style={layout.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: HEIGHT.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.hair,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.hair,
  },
  headingWithBack: { paddingLeft: SPACE.hair },
  dense: { gap: SPACE.tight, paddingBottom: 0 },
  fixed: { paddingHorizontal: SPACE.gutter },
});
