import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectDraftSeconds } from '../../application/logForm/editDraft';
import type { Worklog } from '../../domain/types';
import { secondsToFullDay, totalSeconds } from '../../domain/totals';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';

// More than this would be thinner than the gaps between them.
const MOST_SEGMENTS = 12;

type Props = Readonly<{ entries: readonly Worklog[]; tone: Tone }>;

/** A segment for each entry, a fainter one for the typed time, and the rest of 8 hours. */
export function DayProgress({ entries, tone }: Props): ReactElement {
  const palette = usePalette();
  const typed = useAppSelector(selectDraftSeconds) ?? 0;
  const logged =
    entries.length > MOST_SEGMENTS
      ? [totalSeconds(entries)]
      : entries.map((entry) => entry.timeSpentSeconds);
  const segments = [
    ...logged.map((seconds) => ({ seconds, opacity: 1 })),
    { seconds: typed, opacity: 0.55 },
    { seconds: secondsToFullDay(entries) - typed, opacity: 0.2 },
  ];
  return (
    <View testID="summary-progress" aria-hidden style={styles.bar}>
      {segments.map(
        ({ seconds, opacity }, index) =>
          seconds > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                { flexGrow: seconds, opacity, backgroundColor: palette[tone] },
              ]}
            />
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginTop: 2, marginBottom: SPACE.tight - 2 },
  segment: { height: 8, minWidth: 8, borderRadius: RADIUS.round },
});
