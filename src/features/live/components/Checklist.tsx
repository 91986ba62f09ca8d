import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { allTracks } from '../../../domain/wedding/records';
import type { Wedding } from '../../../domain/wedding/schemas';
import { goLiveText } from '../../../i18n/live';
import { withFadeOut } from '../../../playback/excerpts';
import { AppText, Button, Card, Icon, Section, type IconName } from '../../../shared/components';
import { FADE_OUT_SEC } from '../../../domain/wedding/limits';
import { spacing, tones } from '../../../shared/constants';
import { usePreview } from '../../../stores/music/previewStore';

const ITEMS: [IconName, string][] = [
  ['moon', goLiveText.checklist.quiet],
  ['apps', goLiveText.checklist.otherApps],
  ['battery-charging', goLiveText.checklist.cables],
  ['volume-high', goLiveText.checklist.speaker],
];

/** The things to check before going live that the app cannot detect. */
export function Checklist(): ReactElement {
  return (
    <Section title={goLiveText.checklistTitle}>
      <Card>
        {ITEMS.map(([icon, words]) => (
          <View key={icon} style={styles.item}>
            <Icon name={icon} color={tones.accent.text} />
            <AppText style={styles.words}>{words}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function SoundCheck({ wedding }: { wedding: Wedding }): ReactElement | null {
  const preview = usePreview();
  const track = allTracks(wedding).find(({ offlineState }) => offlineState === 'ready');
  const sample =
    track && withFadeOut({ tracks: [track], fadeOutSec: FADE_OUT_SEC.min, crossfadeSec: 0, loopMode: 'off' });
  if (!sample) return null;
  return (
    <Button
      variant="quiet"
      icon={preview.playing ? 'stop' : 'musical-notes'}
      label={preview.playing ? goLiveText.stopSoundCheck : goLiveText.soundCheck}
      onPress={() => preview.toggle('soundCheck', sample)}
    />
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
