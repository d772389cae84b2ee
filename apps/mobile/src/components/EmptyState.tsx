import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useI18n } from '../i18n/I18nProvider';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { AppIcon, type IconName } from './AppIcon';
import { Label } from './Label';
import { layout } from './layout';

type Props = Readonly<{ icon: IconName; message: string; isLoading?: boolean }>;

/** Takes the place of content that is empty or still loading. */
export function EmptyState({ icon, message, isLoading = false }: Props): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  return (
    <View style={styles.blank}>
      {isLoading ? (
        <ActivityIndicator aria-hidden size="large" color={palette.brand} />
      ) : (
        <AppIcon name={icon} tone="outline" size={36} />
      )}
      <Label tone="inkMuted" style={layout.centredText}>
        {isLoading ? t('common.loading') : message}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: SPACE.tight, padding: SPACE.wide },
});
