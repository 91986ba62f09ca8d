import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tutorialsText as text, type TutorialId } from '../../../i18n/tutorials';
import { Notice } from '../../../shared/components';
import { VIDEOS } from '../constants/videos';
import { startVideo } from '../utils/startVideo';

/** On iOS any video player rewrites the app's audio session, so one exists only while this is on screen. */
export function TutorialVideo({ id }: { id: TutorialId }): ReactElement {
  const player = useVideoPlayer(VIDEOS[id]);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const view = useRef<VideoView>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    startVideo(player, view.current).catch(() => setHasFailed(true));
  }, [player]);

  if (hasFailed || status === 'error') return <Notice tone="warning" message={text.failed} />;
  return (
    <VideoView
      ref={view}
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      aria-label={text.video(text.tutorials[id].title)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
