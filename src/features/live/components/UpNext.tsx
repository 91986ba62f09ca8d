import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import { Icon } from '../../../shared/components';
import { colors, spacing } from '../../../shared/constants';
import { LiveText, Zoom } from './LiveText';

interface Props {
  /** Undefined when no more music follows. */
  moment: Moment | undefined;
  isLast: boolean;
  /** Its name takes one, its first song one, and its note the rest. */
  lines: number;
  /** The stage's, which this band reaches across. */
  padding: number;
}

export function UpNext({ moment, isLast, lines, padding }: Props): ReactElement {
  const zoom = useContext(Zoom);
  const nothingNext = isLast ? liveText.lastMoment : liveText.noMusicAfter;
  const song = moment?.tracks[0]?.title;
  const isWhole = lines === Infinity;
  return (
    <View
      testID="next"
      style={[
        styles.next,
        { margin: -padding, marginTop: 2 * zoom, padding, paddingVertical: 0.7 * padding, gap: 2 * zoom },
      ]}
    >
      <LiveText size={15} weight="700" color={colors.textSoft} numberOfLines={isWhole ? 0 : 1}>
        {moment ? liveText.upNext(moment.name) : nothingNext}
      </LiveText>
      {!!song && lines > 1 && (
        <View style={styles.song}>
          <Icon name="musical-note" size={13 * zoom} color={colors.textSoft} />
          <LiveText size={13} color={colors.textSoft}>
            {song}
          </LiveText>
        </View>
      )}
      {!!moment?.note && lines > 2 && (
        <LiveText size={13} weight="400" color={colors.textSoft} numberOfLines={isWhole ? 0 : lines - 2}>
          {moment.note.replace(/\s+/g, ' ')}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  next: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
