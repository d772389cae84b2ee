import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useWording } from '../i18n/WordingProvider';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { layout } from './layout';

type Props = Readonly<{ glyph: GlyphName; message: string; isLoading?: boolean }>;

/** Takes the place of content that is empty or still loading. */
export function BlankState({ glyph, message, isLoading = false }: Props): ReactElement {
  const { t } = useWording();
  const palette = usePalette();
  return (
    <View style={styles.blank}>
      {isLoading ? (
        <ActivityIndicator aria-hidden size="large" color={palette.brand} />
      ) : (
        <Glyph name={glyph} tone="outline" size={36} />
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
