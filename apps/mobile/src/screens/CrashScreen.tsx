import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { EmptyState } from '../components/EmptyState';
import { Label } from '../components/Label';
import { layout } from '../components/layout';
import { useI18n } from '../i18n/I18nProvider';
import { usePalette } from '../theme/palette';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  return (
    <View style={[layout.fill, layout.page, styles.centred, { backgroundColor: palette.canvas }]}>
      <Label role="heading" type="title" style={layout.centredText}>
        {t('app.crashed')}
      </Label>
      <EmptyState icon="alert-circle-outline" message={t('app.crashedHint')} />
      <ActionButton label={t('action.retry')} onPress={resetErrorBoundary} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
