import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import type { Period } from '../../domain/periods';
import { totalSeconds } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectAsOf, selectEntries, selectLoad } from '../../state/periodSelectors';
import { SPACE } from '../../theme/metrics';
import { AsOfNote } from '../feedback/AsOfNote';

type Props = Readonly<{
  caption: string;
  period: Period;
  /** The period whose read fills this one, where that is wider. */
  loadedWith?: Period;
  onRefresh: () => void;
  /** Its parts are `<id>-total`, `<id>-count`, `<id>-as-of` and `<id>-refresh`. */
  id: string;
}>;

export const UNKNOWN = '–';

/** A period's total: current, dated with "as of", or a dash where it was never read whole. */
export function TotalPanel({
  caption,
  period,
  loadedWith = period,
  onRefresh,
  id,
}: Props): ReactElement {
  const { t, format } = useI18n();
  const entries = useAppSelector((state) => selectEntries(state, period));
  const asOf = useAppSelector((state) => selectAsOf(state, period, loadedWith));
  const isLoading = useAppSelector((state) => selectLoad(state, loadedWith).ticket !== null);
  const seconds = entries && totalSeconds(entries);

  function countText(): string {
    if (!entries) return t(isLoading ? 'common.loading' : 'common.notLoaded');
    return entries.length === 0
      ? t('common.noHours')
      : t('common.entries', { count: entries.length });
  }

  return (
    <Panel ground="brand" style={styles.panel}>
      <Label type="caption" tone="onBrand">
        {caption}
      </Label>
      <Label
        testID={`${id}-total`}
        accessibilityLabel={seconds === null ? countText() : format.spokenDuration(seconds)}
        type="figure"
        tone="onBrand"
        style={layout.figures}
      >
        {seconds === null ? UNKNOWN : format.duration(seconds)}
      </Label>
      <View style={[layout.wrappingRow, styles.footing]}>
        <Label testID={`${id}-count`} type="row" tone="onBrand" style={layout.shrink}>
          {countText()}
        </Label>
        {asOf !== null && <AsOfNote testID={`${id}-as-of`} instant={asOf} tone="onBrand" />}
      </View>
      <View style={styles.refresh}>
        <IconButton
          testID={`${id}-refresh`}
          icon="refresh"
          tone="onBrand"
          label={t('action.refresh')}
          isBusy={isLoading}
          onPress={onRefresh}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  footing: { justifyContent: 'space-between', rowGap: 0 },
  refresh: { position: 'absolute', top: SPACE.hair, right: SPACE.hair },
});
