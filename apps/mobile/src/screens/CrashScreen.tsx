import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { BlankState } from '../components/BlankState';
import { Label } from '../components/Label';
import { layout } from '../components/layout';
import { useWording } from '../i18n/WordingProvider';
import { usePalette } from '../theme/palette';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useWording();
  const palette = usePalette();
  return (
    <View style={[layout.fill, layout.page, styles.centred, { backgroundColor: palette.canvas }]}>
      <Label role="heading" type="title" style={layout.centredText}>
        {t('app.crashed')}
      </Label>
      <BlankState glyph="alert-circle-outline" message={t('app.crashedHint')} />
      <ActionButton label={t('action.retry')} onPress={resetErrorBoundary} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
