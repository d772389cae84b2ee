import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';
import { HEIGHT, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { WhileFocused } from './WhileFocused';

type Props = Readonly<{
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  /** Stays in view under the title. */
  banner?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** The children are a list that does its own scrolling. */
  holdsList?: boolean;
  children: ReactNode;
}>;

export function Page({
  title,
  onBack,
  action,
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
  const ground = { backgroundColor: palette.canvas };
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View style={[layout.fill, ground, clearance]}>
      <View style={[styles.heading, onBack && styles.headingWithBack]}>
        {onBack && (
          <WhileFocused>
            <IconButton testID="back" icon="arrow-left" label={t('action.back')} onPress={onBack} />
          </WhileFocused>
        )}
        <Label role="heading" type={onBack ? 'header' : 'title'} style={layout.fill}>
          {title}
        </Label>
        {action}
      </View>
      {banner && (
        <WhileFocused>
          <View style={styles.banner}>{banner}</View>
        </WhileFocused>
      )}
      {holdsList ? (
        children
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + HEIGHT.field}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.page}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={[styles.footer, ground]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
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
  banner: { paddingHorizontal: SPACE.gutter },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap, gap: SPACE.tight },
});
