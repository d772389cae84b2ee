import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';

const STEPS = ['setup.stepOpen', 'setup.stepCreate', 'setup.stepPaste'] as const;

export function TokenHelp({ onOpenJira }: Readonly<{ onOpenJira: () => void }>): ReactElement {
  const { t } = useI18n();
  return (
    <Panel>
      <Label role="heading" type="section">
        {t('setup.tokenQuestion')}
      </Label>
      <Label tone="inkMuted">{t('setup.tokenAnswer')}</Label>
      {STEPS.map((step, index) => (
        <View key={step} style={[layout.row, styles.step]}>
          <Label type="button" tone="brand">
            {index + 1}
          </Label>
          <Label style={layout.fill}>{t(step)}</Label>
        </View>
      ))}
      <ActionButton
        look="tinted"
        icon="open-in-new"
        label={t('setup.createToken')}
        onPress={onOpenJira}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
});
