import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/clockTime';
import { momentEditorText } from '../../../i18n/momentEditor';
import type { Pass } from '../../../playback/plan';
import { AppText, Badge } from '../../../shared/components';
import { colors, spacing, type Tone } from '../../../shared/constants';
import { usePreviewPlayheadMs } from '../../../stores/music/previewStore';
import { passOutline, stripPosition } from '../utils/stripLayout';
import { LevelChart } from './LevelChart';

const text = momentEditorText.crossfade;
const SLOTS = 3;

const toneOf = (pass: Pass): Tone => {
  if (pass.isRepeat) return 'neutral';
  return pass.trackIndex % 2 === 0 ? 'accent' : 'info';
};

const titleOf = ({ track, isRepeat }: Pass): string => (isRepeat ? text.again(track.title) : track.title);

interface Props {
  passes: Pass[];
  /** The chosen join, by the index of the pass before it. The strip shows the tracks around it. */
  join: number;
}

export function TrackStrip({ passes, join }: Props): ReactElement {
  const playheadMs = usePreviewPlayheadMs();
  const playhead = playheadMs === null ? null : stripPosition(passes, playheadMs);
  const firstSlotAround = (slot: number): number => Math.max(0, Math.min(slot, passes.length - SLOTS));
  const atJoin = firstSlotAround(join);
  const playsOutOfView = playhead !== null && (playhead < atJoin || playhead >= atJoin + SLOTS);
  const first = playsOutOfView ? firstSlotAround(Math.floor(playhead) - 1) : atJoin;
  const shown = passes.slice(first, first + SLOTS);
  const shapes = shown.map((pass, slot) => ({
    tone: toneOf(pass),
    outline: passOutline(pass).map(({ x, level }) => ({ x: (slot + x) / shown.length, level })),
  }));
  const [from, to] = passes.slice(join, join + 2);
  const description = from && (to ? text.picture(titleOf(from), titleOf(to), to.joinInMs) : titleOf(from));

  return (
    <View accessible role="img" aria-label={description} style={styles.strip}>
      <View style={[styles.slots, { paddingHorizontal: `${50 / shown.length}%` }]}>
        {shown.slice(1).map(({ joinInMs }, slot) => (
          <View key={slot} style={styles.slot}>
            <View>
              <Badge
                tone={first + slot === join ? 'accent' : 'neutral'}
                label={joinInMs > 0 ? momentEditorText.seconds(joinInMs) : text.gapless}
              />
            </View>
          </View>
        ))}
      </View>
      <View>
        <LevelChart shapes={shapes} height={60} />
        {playhead !== null && (
          <View style={[styles.playhead, { left: `${((playhead - first) / shown.length) * 100}%` }]} />
        )}
      </View>
      <View style={styles.slots}>
        {shown.map((pass, slot) => (
          <View key={slot} style={styles.slot}>
            <AppText variant="caption" tone={toneOf(pass)} numberOfLines={1} style={styles.title}>
              {titleOf(pass)}
            </AppText>
            <AppText variant="caption" tone="neutral" tabular>
              {formatClock(pass.lengthMs)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  slots: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center' },
  playhead: { position: 'absolute', top: -2, bottom: -2, width: 2, backgroundColor: colors.text },
  title: { maxWidth: '92%' },
});
