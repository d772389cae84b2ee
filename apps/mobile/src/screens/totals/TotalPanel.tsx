import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { AppIcon } from '../../components/AppIcon';
import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import type { Period } from '../../domain/periods';
import { totalSeconds } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectAsOf, selectEntries, selectIsLoading } from '../../state/periodSelectors';
import { HEIGHT, MAX_SCALE, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { AsOfNote } from '../feedback/AsOfNote';
import { TotalFigure } from './TotalFigure';
import { useWithheldKeys } from './useWithheldKeys';

type Props = Readonly<{
  caption: string;
  period: Period;
  onRefresh: () => void;
  /** Makes the panel a button. */
  onOpen?: () => void;
  /** Under the figure. */
  progress?: ReactNode;
  /** Beside the count, while the total is current and whole. */
  remark?: string;
  /** Marks a day other than today in amber, and stands at the foot. */
  otherDay?: ReactNode;
  /** Its parts are `<id>-total`, `-count`, `-as-of`, `-at-least`, `-open` and `-refresh`. */
  id: string;
}>;

/** Apart from the panel, so that the start and end of a read render only the spinner. */
const RefreshButton = memo(function RefreshButton({
  id,
  period,
  tone,
  onRefresh,
}: Pick<Props, 'id' | 'period' | 'onRefresh'> & Readonly<{ tone: Tone }>): ReactElement {
  const { t } = useI18n();
  const isLoading = useAppSelector((state) => selectIsLoading(state, period));
  return (
    <View style={styles.refresh}>
      <IconButton
        testID={`${id}-refresh`}
        icon="refresh"
        tone={tone}
        label={t('action.refresh')}
        showsSpinner={isLoading}
        onPress={onRefresh}
      />
    </View>
  );
});

/** A period's total: current, "as of", "at least", or a dash where it was never read. */
export function TotalPanel({
  caption,
  period,
  onRefresh,
  onOpen,
  progress,
  remark,
  otherDay,
  id,
}: Props): ReactElement {
  const { t } = useI18n();
  const entries = useAppSelector((state) => selectEntries(state, period));
  const asOf = useAppSelector((state) => selectAsOf(state, period));
  const isLoading = useAppSelector((state) => !entries && selectIsLoading(state, period));
  const withheldKeys = useWithheldKeys(period);
  const [ground, tone] = otherDay
    ? (['otherDay', 'onOtherDay'] as const)
    : (['total', 'onTotal'] as const);
  const Frame = onOpen ? Touchable : View;

  function countText(): string {
    if (!entries) return t(isLoading ? 'common.loading' : 'common.notLoaded');
    const isEmpty = entries.length === 0 && !withheldKeys;
    return isEmpty ? t('common.noHours') : t('common.entries', { count: entries.length });
  }

  return (
    <Panel ground={ground} style={styles.panel}>
      <Frame {...(onOpen && { testID: `${id}-open`, onPress: onOpen })} style={styles.content}>
        <Label
          type="caption"
          tone={tone}
          maxFontSizeMultiplier={MAX_SCALE.wide}
          style={styles.caption}
        >
          {withheldKeys ? t('total.captionAtLeast', { caption }) : caption}
        </Label>
        <TotalFigure
          testID={otherDay ? 'log-day-total' : `${id}-total`}
          tone={tone}
          seconds={entries && totalSeconds(entries)}
        />
        {progress}
        <View style={[layout.wrappingRow, styles.footing]}>
          <View style={styles.count}>
            <Label testID={`${id}-count`} type="row" tone={tone} style={layout.shrink}>
              {countText()}
            </Label>
            {onOpen && <AppIcon name="chevron-right" tone={tone} size={20} />}
          </View>
          {asOf !== null && <AsOfNote testID={`${id}-as-of`} instant={asOf} tone={tone} />}
          {asOf === null && !withheldKeys && remark && (
            <Label testID={`${id}-remark`} type="note" tone={tone} style={layout.shrink}>
              {remark}
            </Label>
          )}
        </View>
        {withheldKeys !== '' && (
          <Label testID={`${id}-at-least`} type="note" tone={tone}>
            {t('total.atLeast', { issueKeys: withheldKeys })}
          </Label>
        )}
      </Frame>
      {otherDay}
      <RefreshButton id={id} period={period} tone={tone} onRefresh={onRefresh} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  content: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.tight + 2,
    paddingBottom: SPACE.tight,
  },
  caption: { marginRight: HEIGHT.touch - SPACE.gap },
  footing: { justifyContent: 'space-between', rowGap: 0 },
  count: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  refresh: { position: 'absolute', top: 0, right: SPACE.hair },
});
