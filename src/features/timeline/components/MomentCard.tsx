import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/clockTime';
import { momentProblems } from '../../../domain/readiness';
import type { Moment } from '../../../domain/schemas';
import { timelineText } from '../../../i18n/timeline';
import { planMoment } from '../../../playback/plan';
import { AppText, Badge, Icon, Touchable, type IconName } from '../../../shared/components';
import { spacing, type Tone } from '../../../shared/constants';

const text = timelineText.card;

function readinessBadge(moment: Moment): { label: string; tone: Tone; icon: IconName } {
  if (moment.tracks.length === 0) return { label: text.noMusic, tone: 'warning', icon: 'warning' };
  const problems = momentProblems(moment).length;
  return problems === 0
    ? { label: text.ready, tone: 'success', icon: 'checkmark-circle' }
    : { label: text.notReady(problems), tone: 'error', icon: 'alert-circle' };
}

interface Props {
  moment: Moment;
  onOpen: (moment: Moment) => void;
}

export const MomentCard = memo(function MomentCard({ moment, onOpen }: Props): ReactElement {
  const { durationMs, loops } = planMoment(moment);
  const size = [text.tracks(moment.tracks.length), formatClock(durationMs)];
  const badge = readinessBadge(moment);
  const settings: { icon: IconName; label: string }[] = [
    { icon: 'volume-low', label: text.fade(moment.fadeOutSec) },
    { icon: 'swap-horizontal', label: text.crossfade(moment.crossfadeSec) },
  ];
  if (loops || moment.loopMode !== 'off') settings.push({ icon: 'repeat', label: text.loops });

  return (
    <Touchable
      aria-label={[moment.name, ...size, badge.label, ...settings.map(({ label }) => label)].join(', ')}
      accessibilityHint={moment.note}
      onPress={() => onOpen(moment)}
      style={styles.content}
    >
      <View style={[styles.line, styles.spread]}>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {moment.name}
        </AppText>
        <View>
          <Badge {...badge} />
        </View>
      </View>
      <AppText tabular>{size.join(' · ')}</AppText>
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
