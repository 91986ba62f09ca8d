import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/clockTime';
import type { TrackRef } from '../../../domain/schemas';
import { fadeExcessMs, trimmedMs } from '../../../domain/trims';
import { momentEditorText } from '../../../i18n/momentEditor';
import { AppText, Badge, Touchable } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { describeGain } from '../../../shared/utils/describeRules';

const text = momentEditorText.track;

interface Props {
  track: TrackRef;
  fadeOutSec: number;
  reachable: boolean;
  onOpen: (track: TrackRef) => void;
}

function badgesFor({ track, fadeOutSec, reachable }: Props): ComponentProps<typeof Badge>[] {
  const badges: ReturnType<typeof badgesFor> = [];
  if (track.offlineState !== 'ready')
    badges.push({ label: text.states[track.offlineState], tone: 'error', icon: 'alert-circle' });
  if (!reachable) badges.push({ label: text.unreachable, tone: 'warning', icon: 'warning' });
  if (fadeExcessMs(track, fadeOutSec) > 0)
    badges.push({ label: text.tooShort, tone: 'warning', icon: 'warning' });
  if (trimmedMs(track) < track.durationMs) badges.push({ label: text.trimmed, icon: 'cut' });
  if (track.fadeInSec > 0) badges.push({ label: text.fadeIn(track.fadeInSec), icon: 'trending-up' });
  if (track.loop) badges.push({ label: text.loops, icon: 'repeat' });
  return badges;
}

export const TrackRow = memo(function TrackRow(props: Props): ReactElement {
  const { track, onOpen } = props;
  const facts = [formatClock(trimmedMs(track)), describeGain(track), track.artist].filter(Boolean);
  const badges = badgesFor(props);
  return (
    <Touchable
      aria-label={[track.title, ...facts, ...badges.map(({ label }) => label)].join(', ')}
      onPress={() => onOpen(track)}
      style={styles.content}
    >
      <AppText variant="subheading" numberOfLines={1}>
        {track.title}
      </AppText>
      <AppText variant="detail" tone="neutral" numberOfLines={1}>
        {facts.join(' · ')}
      </AppText>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  content: { gap: 2, paddingVertical: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
