import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { momentProblems } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { timelineText } from '../../../i18n/timeline';
import { planMoment } from '../../../playback/plan';
import { AppText, Badge, Icon, Touchable, type IconName } from '../../../shared/components';
import { spacing, type Tone } from '../../../shared/constants';

const text = timelineText.card;

const SONGS_NAMED = 3;

type BadgeLook = { label: string; tone: Tone; icon: IconName };

function badgesFor(moment: Moment, cutOff: number): BadgeLook[] {
  if (moment.tracks.length === 0) return [{ label: text.noMusic, tone: 'warning', icon: 'warning' }];
  const problems = momentProblems(moment).length;
  const badges: BadgeLook[] = [];
  if (problems > 0) badges.push({ label: text.notReady(problems), tone: 'error', icon: 'alert-circle' });
  if (cutOff > 0) badges.push({ label: text.neverPlay(cutOff), tone: 'warning', icon: 'warning' });
  return badges.length > 0 ? badges : [{ label: text.ready, tone: 'success', icon: 'checkmark-circle' }];
}

interface Props {
  moment: Moment;
  /** Its editor is showing beside the list. */
  isOpen: boolean;
  onOpen: (momentId: string) => void;
}

export const MomentCard = memo(function MomentCard({ moment, isOpen, onOpen }: Props): ReactElement {
  const { durationMs, loops, unreachable } = planMoment(moment);
  const size = [text.tracks(moment.tracks.length), formatClock(durationMs)];
  const badges = badgesFor(moment, unreachable.length);
  const titles = moment.tracks.slice(0, SONGS_NAMED).map(({ title }) => title);
  const songs = text.songs(titles, moment.tracks.length - titles.length);
  const settings: { icon: IconName; label: string }[] = [
    { icon: 'volume-low', label: text.fade(moment.fadeOutSec) },
    { icon: 'swap-horizontal', label: text.crossfade(moment.crossfadeSec) },
  ];
  if (loops || moment.loopMode !== 'off') settings.push({ icon: 'repeat', label: text.loops });
  if (moment.volumeDb < 0) settings.push({ icon: 'volume-medium', label: text.volume(moment.volumeDb) });
  const labels = (parts: { label: string }[]): string[] => parts.map(({ label }) => label);

  return (
    <Touchable
      aria-label={[moment.name, ...size, ...labels(badges), songs, ...labels(settings)]
        .filter(Boolean)
        .join(', ')}
      {...(isOpen && { 'aria-current': true })}
      accessibilityHint={moment.note}
      onPress={() => onOpen(moment.id)}
      style={styles.content}
    >
      <View style={[styles.line, styles.spread]}>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {moment.name}
        </AppText>
        {badges.map((badge) => (
          <View key={badge.label}>
            <Badge {...badge} />
          </View>
        ))}
      </View>
      {songs !== '' && <AppText numberOfLines={2}>{songs}</AppText>}
      <AppText variant="detail" tone="neutral" tabular>
        {size.join(' · ')}
      </AppText>
      <View style={styles.line}>
        {settings.map(({ icon, label }) => (
          <View key={icon} style={styles.setting}>
            <Icon name={icon} size={14} />
            <AppText variant="caption" tone="neutral">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {moment.note !== '' && (
        <AppText variant="detail" tone="accent" numberOfLines={2}>
          {moment.note}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: 2 },
  spread: { justifyContent: 'space-between' },
  name: { flexShrink: 1, maxWidth: '100%' },
  setting: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
