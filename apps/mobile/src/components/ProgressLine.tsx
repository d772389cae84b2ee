import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../i18n/I18nProvider';
import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette';

/** Null draws nothing, but keeps the line's room so that nothing jumps. */
export function ProgressLine({ fraction }: Readonly<{ fraction: number | null }>): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  if (fraction === null) return <View style={styles.line} />;
  const percent = Math.round(10 + 90 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuenow={percent}
      style={[styles.line, { backgroundColor: palette.brandTint }]}
    >
      <View style={[styles.line, { width: `${percent}%`, backgroundColor: palette.brand }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 4, borderRadius: RADIUS.round },
});
