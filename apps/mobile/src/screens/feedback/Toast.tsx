import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { LIMITS } from '../../domain/limits';
import type { DayKey } from '../../domain/records';
import { announce } from '../../i18n/screenReader';
import { useI18n, type I18n } from '../../i18n/I18nProvider';
import { toastExpired, type Notice } from '../../state/toast';
import { RADIUS, SPACE } from '../../theme/metrics';

const MS_A_LINE = 5000;

function describeNotice({ t, format }: I18n, notice: Notice, today: DayKey): string {
  if ('day' in notice) {
    const values = { issueKey: notice.issueKey, duration: format.duration(notice.seconds) };
    return notice.day === today
      ? t(`notice.${notice.code}`, values)
      : t(`notice.${notice.code}On`, { ...values, day: format.day(notice.day, today) });
  }
  if ('issueKey' in notice) return t(`notice.${notice.code}`, { issueKey: notice.issueKey });
  return t(`notice.${notice.code}`, { limit: LIMITS.favorites });
}

/** At the top, where no keyboard covers it and it covers no total. */
export function Toast(): ReactElement | null {
  const i18n = useI18n();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const notices = useAppSelector((state) => state.toast);
  const today = useAppSelector((state) => state.clock.today);
  const text = notices.map((notice) => describeNotice(i18n, notice, today)).join('\n');

  const readOut = useEffectEvent(() => announce(text));
  useEffect(() => {
    if (notices.length === 0) return undefined;
    readOut();
    const timer = setTimeout(() => dispatch(toastExpired()), MS_A_LINE * notices.length);
    return () => clearTimeout(timer);
  }, [dispatch, notices]);

  if (notices.length === 0) return null;
  return (
    <View style={[styles.place, { top: top + SPACE.tight }]}>
      <Panel ground="ink" style={styles.toast}>
        <Label testID="toast" type="row" tone="canvas">
          {text}
        </Label>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.gutter, right: SPACE.gutter, pointerEvents: 'none' },
  toast: { paddingVertical: SPACE.gap, borderRadius: RADIUS.field },
});
