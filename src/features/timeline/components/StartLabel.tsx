import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { dayText } from '../../../i18n/day';
import type { StartTime } from '../../../playback/schedule';
import { AppText } from '../../../shared/components';
import { formatTimeOfDay } from '../../../shared/utils/describeTime';

const WIDTH = 64;
const MAX_FONT_SCALE = 1.3;

function Caption({ children }: { children: string }): ReactElement {
  return (
    <AppText tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.caption}>
      {children}
    </AppText>
  );
}

/** A moment's time and length, at the Timeline's left edge. */
export function StartLabel({
  start,
  lastsMin,
}: {
  start: StartTime | null;
  lastsMin: number | null;
}): ReactElement {
  const width = WIDTH * Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const [clock, period] = start ? formatTimeOfDay(start.minutes).split(/( \D+)$/) : [];
  return (
    <View style={[styles.label, { width }, !start?.isEstimate && styles.belowCaption]}>
      {start?.isEstimate && <Caption>{dayText.about}</Caption>}
      {start && (
        <AppText
          tabular
          tone={start.isOutOfOrder ? 'warning' : start.isEstimate ? 'neutral' : 'accent'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.clock, !start.isEstimate && styles.bold]}
        >
          {clock}
          <Text style={styles.period}>{period}</Text>
        </AppText>
      )}
      {lastsMin !== null && <Caption>{dayText.minutes(lastsMin)}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end' },
  belowCaption: { paddingTop: 14 },
  caption: { fontSize: 11, lineHeight: 14, textAlign: 'right' },
  clock: { fontSize: 14, lineHeight: 18, textAlign: 'right' },
  bold: { fontWeight: '700' },
  period: { fontSize: 10, fontWeight: '500' },
});
