import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '../components/AppIcon';
import { Label } from '../components/Label';
import { Touchable } from '../components/Touchable';
import { useI18n } from '../i18n/I18nProvider';
import type { TabRoutes } from '../screens/routes';
import { MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';

const ICONS: Record<keyof TabRoutes, IconName> = {
  home: 'clock-plus-outline',
  favorites: 'star-outline',
  search: 'magnify',
  report: 'calendar-month-outline',
  settings: 'cog-outline',
};

// iOS has no trait for a tab, so VoiceOver would not say that it can be tapped.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Our own bar: its labels have each language's letterforms, and a long one takes more room. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const look = {
    backgroundColor: palette.surface,
    borderColor: palette.hairline,
    paddingBottom: insets.bottom,
  };

  return (
    <View
      role="tablist"
      style={[styles.strip, look]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isCurrent = index === state.index;
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role={TAB_ROLE}
            aria-label={t(`tab.${name}`)}
            aria-selected={isCurrent}
            onPress={() => {
              // A screen that is already in front scrolls to its top on this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isCurrent) navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <View
              style={[
                styles.mark,
                { backgroundColor: palette[isCurrent ? 'brandTint' : 'surface'] },
              ]}
            >
              <AppIcon name={ICONS[name]} tone={isCurrent ? 'brand' : 'inkMuted'} />
            </View>
            <Label
              type="tiny"
              tone={isCurrent ? 'brand' : 'inkMuted'}
              maxFontSizeMultiplier={MAX_SCALE.tight}
            >
              {t(`tab.${name}`)}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, minWidth: '16%', alignItems: 'center', gap: 2, paddingVertical: 6 },
  mark: { paddingHorizontal: SPACE.gap, paddingVertical: 3, borderRadius: RADIUS.round },
});
