import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isNoMusic } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { dayText } from '../../../i18n/day';
import { timelineText } from '../../../i18n/timeline';
import { MINUTE_MS, timingOf } from '../../../playback/schedule';
import { AppText, Card } from '../../../shared/components';
import { colors, spacing, tones } from '../../../shared/constants';
import { formatTimeOfDay } from '../../../shared/utils/describeTime';
import { axisTicks, dayBars, type DayBar } from '../utils/dayBars';

const text = timelineText.chart;
const NAME_WIDTH = 128;
const LENGTH_WIDTH = 104;
const TICK_WIDTH = 68;
/** In a narrower card, each bar has the whole width, under its name. */
const MIN_WIDTH_FOR_COLUMNS = 560;
const FILLS = ['music', 'repeats', 'silence', 'spoken'] as const;

/** What fills the part of a moment that is left once its music has played through. */
function fillAfterMusic(moment: Moment): (typeof FILLS)[number] {
  if (isNoMusic(moment)) return 'spoken';
  return timingOf(moment).loops ? 'repeats' : 'silence';
}

function describeLength({ moment, length }: DayBar): string {
  const { shortage } = timingOf(moment);
  if (shortage) return dayText.shortage.amount(shortage);
  return length > 0 ? dayText.length(length * MINUTE_MS) : text.noLength;
}

/** The day to scale: when each moment comes, how long it lasts, and how much of it has music. */
export function DayChart({ moments }: { moments: Moment[] }): ReactElement {
  const [width, setWidth] = useState(MIN_WIDTH_FOR_COLUMNS);
  const isStacked = width < MIN_WIDTH_FOR_COLUMNS;
  const margins = isStacked ? { left: 0, right: 0 } : { left: NAME_WIDTH, right: LENGTH_WIDTH };
  const plotWidth = Math.max(TICK_WIDTH, width - margins.left - margins.right);
  const bars = dayBars(moments);
  const from = Math.min(...bars.map(({ start }) => start));
  const to = Math.max(from + 1, ...bars.map(({ start, length }) => start + length));
  const share = (minutes: number): `${number}%` => `${(100 * minutes) / (to - from)}%`;
  const hasTimes = moments.some(({ startsAt }) => startsAt);
  // A label is centred on its line, and must stay inside the card.
  const inset = isStacked ? ((to - from) * spacing.xl) / plotWidth : 0;
  const ticks = hasTimes ? axisTicks(from + inset, to - inset, plotWidth / TICK_WIDTH) : [];

  return (
    <Card style={styles.card}>
      <AppText variant="subheading" role="heading" aria-level={2}>
        {text.title}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={text.picture(bars.map((bar) => [bar.moment.name, describeLength(bar)]))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={hasTimes && styles.underAxis}
      >
        <View style={[styles.grid, margins]}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.tick, { left: share(tick - from) }]}>
              <AppText variant="caption" tone="neutral" tabular numberOfLines={1} maxFontSizeMultiplier={1}>
                {formatTimeOfDay(tick)}
              </AppText>
              <View style={styles.gridLine} />
            </View>
          ))}
        </View>
        {bars.map((bar) => (
          <View key={bar.moment.id} style={[styles.row, isStacked && styles.stacked]}>
            <AppText
              variant="detail"
              tone={isNoMusic(bar.moment) ? 'neutral' : undefined}
              numberOfLines={1}
              style={[styles.name, isStacked && styles.wideName]}
            >
              {bar.moment.name}
            </AppText>
            <View style={[styles.plot, margins, isStacked && styles.lane]}>
              <View
                style={[
                  styles.bar,
                  fills[fillAfterMusic(bar.moment)],
                  { left: share(bar.start - from), width: share(bar.length) },
                ]}
              >
                {bar.music > 0 && (
                  <View style={[fills.music, { width: `${(100 * bar.music) / bar.length}%` }]} />
                )}
              </View>
            </View>
            <AppText
              variant="caption"
              tone={timingOf(bar.moment).shortage ? 'warning' : 'neutral'}
              tabular
              style={styles.length}
            >
              {describeLength(bar)}
            </AppText>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {FILLS.map((fill) => (
          <View key={fill} style={styles.key}>
            <View style={[styles.swatch, fills[fill]]} />
            <AppText variant="caption" tone="neutral">
              {text.legend[fill]}
            </AppText>
          </View>
        ))}
      </View>
      {!hasTimes && (
        <AppText variant="detail" tone="neutral">
          {text.noTimes}
        </AppText>
      )}
    </Card>
  );
}

const fills = StyleSheet.create({
  music: { backgroundColor: colors.accent },
  repeats: { backgroundColor: colors.accentDarkest },
  silence: { backgroundColor: tones.warning.border },
  spoken: { backgroundColor: colors.faint },
});

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  underAxis: { paddingTop: spacing.xl },
  grid: { position: 'absolute', top: 0, bottom: 0 },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
    gap: spacing.xs,
  },
  gridLine: { flex: 1, width: 1, backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 28 },
  stacked: { paddingBottom: 26, marginTop: spacing.xs },
  wideName: { flexGrow: 1 },
  name: { width: NAME_WIDTH, paddingRight: spacing.sm },
  lane: { borderRadius: 3, backgroundColor: tones.neutral.tint },
  plot: { position: 'absolute', bottom: 6 },
  bar: { flexDirection: 'row', height: 16, minWidth: 4, borderRadius: 3, overflow: 'hidden' },
  length: { width: LENGTH_WIDTH, textAlign: 'right' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
