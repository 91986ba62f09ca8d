import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText, rehearsalText } from '../../../i18n/live';
import { hasMusic } from '../../../playback/live/history';
import { Icon, Touchable } from '../../../shared/components';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { LiveText, Zoom } from './LiveText';

const text = liveText.runningOrder;

export const rowHeight = (zoom: number): number => Math.round(48 * Math.max(1, zoom));

interface Props {
  moment: Moment;
  index: number;
  number?: number | null;
  isCurrent?: boolean;
  hasPlayed?: boolean;
  onChoose: (index: number) => void;
  /** In a rehearsal. */
  onHear?: (part: 'hearStart' | 'hearEnding', index: number) => void;
}

export const MomentRow = memo(function MomentRow(props: Props): ReactElement {
  const { moment, index, number, isCurrent, hasPlayed, onChoose, onHear } = props;
  const zoom = useContext(Zoom);
  const color = hasPlayed && !isCurrent ? colors.textSoft : colors.text;
  const name = [moment.name, isCurrent && text.now, hasPlayed && text.played];
  const excerpts = [
    ['hearStart', rehearsalText.start, rehearsalText.hearStartOf],
    ['hearEnding', rehearsalText.ending, rehearsalText.hearEndingOf],
  ] as const;
  const height = rowHeight(zoom);
  const mark = (
    <View style={{ width: 26 * zoom }}>
      {hasPlayed ? (
        <Icon name="checkmark" size={16 * zoom} color={tones.success.text} />
      ) : (
        <LiveText size={12} color={colors.textSoft}>
          {number}
        </LiveText>
      )}
    </View>
  );

  if (!hasMusic(moment)) {
    return (
      <View accessible style={[styles.line, { height }]}>
        {mark}
        <View style={styles.words}>
          <LiveText size={14} color={colors.textSoft}>
            {moment.name}
          </LiveText>
          <LiveText size={12} weight="500" color={colors.textSoft}>
            {text.noMusic}
          </LiveText>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.row, { height }]}>
      <Touchable
        aria-label={name.filter(Boolean).join(', ')}
        onPress={() => onChoose(index)}
        style={[styles.line, styles.moment, isCurrent && styles.current]}
      >
        {mark}
        <LiveText size={14} weight={isCurrent ? '800' : '600'} color={color} numberOfLines={2}>
          {moment.name}
        </LiveText>
      </Touchable>
      {onHear &&
        excerpts.map(([part, label, nameOf]) => (
          <Touchable
            key={part}
            aria-label={nameOf(moment.name)}
            onPress={() => onHear(part, index)}
            style={styles.hear}
          >
            <Icon name="play" size={13 * zoom} color={tones.accent.text} />
            <LiveText size={12}>{label}</LiveText>
          </Touchable>
        ))}
    </View>
  );
});

const outline = { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  moment: { ...outline, flex: 1, backgroundColor: colors.card },
  current: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
  words: { flex: 1, alignItems: 'flex-start' },
  hear: { ...outline, alignItems: 'center', justifyContent: 'center', aspectRatio: 1.35 },
});
