import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LiveState } from '../../../playback/live/state';
import { colors, radii, spacing } from '../../../shared/constants';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { describeIgnoredPress } from '../utils/liveWords';
import { LiveText } from './LiveText';

/** Says why a press did nothing. It lies over the screen, so that nothing moves. */
export function IgnoredPress({
  state,
  style,
}: {
  state: LiveState;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const answer = describeIgnoredPress(state);
  useAnnouncement(answer);
  return (
    <View aria-live="assertive" style={[styles.place, style]}>
      {!!answer && (
        <View style={styles.bubble}>
          <LiveText size={16} weight="800" color={colors.page} numberOfLines={0} style={styles.words}>
            {answer}
          </LiveText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  bubble: { padding: spacing.md, borderRadius: radii.xl, backgroundColor: colors.onFill },
  words: { textAlign: 'center' },
});
