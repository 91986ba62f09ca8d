import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isNoMusic } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import { hasMusic } from '../../../playback/live/history';
import { emptyBefore } from '../../../playback/live/state';
import { Icon } from '../../../shared/components';
import { colors, spacing } from '../../../shared/constants';
import { oneLine } from '../utils/liveWords';
import { LiveText, Zoom } from './LiveText';
import { StartsAt } from './StartsAt';

interface Props {
  moments: Moment[];
  /** The index of the moment on the stage. */
  index: number;
  nextIndex: number;
  /** The lines available: one for the name, one for the first song, and any others for the note. */
  lines: number;
  /** The stage's padding, which this panel cancels to reach the edges. */
  padding: number;
}

function whyNothingFollows(later: Moment[]): string {
  if (later.length === 0) return liveText.lastMoment;
  return later.some(hasMusic) ? liveText.nothingLeft : liveText.noMusicAfter;
}

export function UpNext({ moments, index, nextIndex, lines, padding }: Props): ReactElement {
  const zoom = useContext(Zoom);
  const moment = moments[nextIndex];
  const song = moment?.tracks[0]?.title;
  const before = emptyBefore(moments, nextIndex).filter(isNoMusic);
  const isWhole = lines === Infinity;
  return (
    <View
      testID="next"
      style={[
        styles.next,
        { margin: -padding, marginTop: 2 * zoom, padding, paddingVertical: 0.7 * padding, gap: 2 * zoom },
      ]}
    >
      <View style={styles.heading}>
        <LiveText size={17} weight="800" color={colors.onFill} numberOfLines={isWhole ? 0 : 1}>
          {moment ? liveText.upNext(moment.name) : whyNothingFollows(moments.slice(index + 1))}
        </LiveText>
        <StartsAt moments={moments} index={nextIndex} />
      </View>
      {moment && before.length > 0 && lines > 1 && (
        <LiveText size={14} weight="700" numberOfLines={isWhole ? 0 : 1}>
          {liveText.after(before.map(({ name }) => name))}
        </LiveText>
      )}
      {!!song && lines > 1 && (
        <View style={styles.song}>
          <Icon name="musical-note" size={14 * zoom} color={colors.text} />
          <LiveText size={14}>{song}</LiveText>
        </View>
      )}
      {!!moment?.note && lines > 2 && (
        <LiveText size={14} weight="500" numberOfLines={isWhole ? 0 : lines - 2}>
          {oneLine(moment.note)}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  next: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: spacing.sm },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
