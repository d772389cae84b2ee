import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { AppIcon, type IconName } from './AppIcon';
import { Label } from './Label';
import { layout } from './layout';

type Props = Readonly<{ title: string; icon: IconName }>;

export function SectionTitle({ title, icon }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.title]}>
      <AppIcon name={icon} tone="brand" />
      <Label role="heading" type="section" style={layout.shrink}>
        {title}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.tight },
});
