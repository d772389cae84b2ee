import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useI18n } from '../i18n/I18nProvider';
import { SPACE } from '../theme/metrics';
import { FieldFrame } from './FieldFrame';
import { AppIcon, type IconName } from './AppIcon';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
  isMarked?: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
}>;

/** A field whose value is chosen in a picker. */
export function PickerField({
  label,
  value,
  icon,
  onPress,
  isMarked = false,
  testID,
  style,
}: Props): ReactElement {
  const { t } = useI18n();
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <FieldFrame label={label} border={isMarked ? 'caution' : 'outline'} style={style}>
      <Touchable
        testID={testID}
        aria-label={t('common.labelled', { label, value })}
        onPress={open}
        style={[layout.row, styles.value]}
      >
        <Label tone={isMarked ? 'caution' : 'ink'} style={layout.fill}>
          {value}
        </Label>
        <AppIcon name={icon} size={18} tone={isMarked ? 'caution' : 'inkMuted'} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { paddingLeft: SPACE.gap, paddingRight: SPACE.tight, gap: SPACE.hair },
});
