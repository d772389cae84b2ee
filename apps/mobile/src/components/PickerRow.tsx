import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useI18n } from '../i18n/I18nProvider';
import { MAX_SCALE } from '../theme/metrics';
import { AppIcon, type IconName } from './AppIcon';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = Readonly<{
  /** For screen readers. On screen, the icon says what the value is. */
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
  isMarked?: boolean;
  isDisabled?: boolean;
  testID: string;
}>;

/** A value that is chosen in a picker. Two share a line where they fit. */
export function PickerRow({
  label,
  value,
  icon,
  onPress,
  isMarked = false,
  isDisabled,
  testID,
}: Props): ReactElement {
  const { t } = useI18n();
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Touchable
      testID={testID}
      aria-label={t('common.labelled', { label, value })}
      disabled={isDisabled}
      onPress={open}
      style={[layout.row, styles.row]}
    >
      <AppIcon name={icon} size={20} tone={isMarked ? 'caution' : 'inkMuted'} />
      <Label type="row" tone={isMarked ? 'caution' : 'ink'} maxFontSizeMultiplier={MAX_SCALE.wide}>
        {value}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, minWidth: '45%' },
});
