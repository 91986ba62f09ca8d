import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { trackEditorText as text } from '../../../i18n/trackEditor';
import { AppText, Icon, Touchable, type IconName } from '../../../shared/components';
import { colors, radii, spacing } from '../../../shared/constants';
import type { TrackDraft } from '../hooks/useTrackDraft';
import type { TrackPreview } from '../hooks/useTrackPreview';

const PLAY_SIZE = 68;

interface Props {
  draft: TrackDraft;
  preview: TrackPreview;
  disabled: boolean;
  onArrive: () => void;
}

/** The play button, between the things that can be done at the playhead. */
export function Transport({ draft, preview, disabled, onArrive }: Props): ReactElement {
  const { isPlaying } = preview;
  const canMark = !disabled && preview.hasPlayhead;
  const action = (icon: IconName, label: string, isEnabled: boolean, onPress: () => void): ReactElement => (
    <Touchable aria-label={label} disabled={!isEnabled} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} color={colors.text} />
      <AppText variant="caption" tone="neutral" centered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.row}>
      {action('enter-outline', text.trim.trimStartMs.here, canMark, () =>
        preview.trimAtPlayhead('trimStartMs'),
      )}
      {action('footsteps-outline', text.arrive.here, canMark, onArrive)}
      <Touchable
        aria-label={isPlaying ? text.preview.stop : text.preview.start}
        disabled={!draft.pass && !isPlaying}
        onPress={isPlaying ? preview.stop : preview.playSection}
      >
        <LinearGradient colors={[colors.accentFill, colors.accentDeep]} style={styles.play}>
          <View style={!isPlaying && styles.triangle}>
            <Icon name={isPlaying ? 'stop' : 'play'} size={30} color={colors.onFill} />
          </View>
        </LinearGradient>
      </Touchable>
      {action('ear-outline', text.preview.ending, draft.pass !== null, preview.playEnding)}
      {action('exit-outline', text.trim.trimEndMs.here, canMark, () => preview.trimAtPlayhead('trimEndMs'))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, marginHorizontal: -spacing.sm },
  action: { flex: 1, maxWidth: 116, alignItems: 'center', gap: 2, paddingTop: spacing.md },
  play: {
    width: PLAY_SIZE,
    height: PLAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  // A centred triangle looks too far left.
  triangle: { marginLeft: spacing.xs },
});
