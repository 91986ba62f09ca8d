import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Moment } from '../../../domain/wedding/schemas';
import { colors, spacing, tones } from '../../../shared/constants';
import { oneLine } from '../utils/liveWords';
import { LiveText } from './LiveText';

interface Props {
  moments: Moment[];
  titleOf: (name: string) => string;
}

/** Lists readings, vows and speeches. The operator has nothing to press for them. */
export function NoMusicMoments({ moments, titleOf }: Props): ReactElement | null {
  if (moments.length === 0) return null;
  return (
    <View style={styles.list}>
      {moments.map(({ id, name, note }) => (
        <View key={id}>
          <LiveText size={17} weight="800" color={colors.onFill} numberOfLines={0}>
            {titleOf(name)}
          </LiveText>
          {!!note && (
            <LiveText size={14} weight="500" numberOfLines={0}>
              {oneLine(note)}
            </LiveText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderColor: tones.accent.text,
  },
});
