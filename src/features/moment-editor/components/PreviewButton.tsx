import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Moment } from '../../../domain/schemas';
import { momentEditorText } from '../../../i18n/momentEditor';
import type { Excerpt } from '../../../playback/excerpts';
import { Button } from '../../../shared/components';
import { usePreview } from '../../../stores/music/previewStore';

interface Props {
  label: string;
  moment: Moment;
  excerpt: (moment: Moment) => Excerpt | null;
}

/** Plays a part of the moment, and reads "Stop" while it does. */
export function PreviewButton({ label, moment, excerpt }: Props): ReactElement {
  const { playing, toggle, stop } = usePreview();
  const { tracks, crossfadeSec, fadeOutSec, loopMode } = moment;
  // A preview plays the moment as it was, so it must not outlast an edit of the sound.
  useEffect(() => stop, [stop, tracks, crossfadeSec, fadeOutSec, loopMode]);

  const isPlaying = playing === label;
  return (
    <Button
      variant="quiet"
      icon={isPlaying ? 'stop' : 'play'}
      label={isPlaying ? momentEditorText.stop : label}
      disabled={tracks.length === 0}
      onPress={() => toggle(label, excerpt(moment))}
      style={styles.steady}
    />
  );
}

// Keeps its neighbours still when the label becomes "Stop".
const styles = StyleSheet.create({ steady: { minWidth: 144 } });
