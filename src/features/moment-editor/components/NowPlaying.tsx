import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/clockTime';
import { momentEditorText } from '../../../i18n/momentEditor';
import { AppText, Icon } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';
import { usePreviewPlayheadMs } from '../../../stores/music/previewStore';
import type { EditorProps } from '../types';
import { passAt } from '../utils/passes';

const NowPlayingContext = createContext<{ trackId: string; words: string } | null>(null);

type Props = Pick<EditorProps, 'moment' | 'plan'> & { children: ReactNode };

/** Follows the playhead, so that each second redraws the rows' detail lines and nothing else. */
export function NowPlayingProvider({ moment, plan, children }: Props): ReactElement {
  const playheadMs = usePreviewPlayheadMs();
  const pass = playheadMs === null ? undefined : passAt(moment, plan, playheadMs);
  const trackId = pass?.track.id;
  const words =
    pass &&
    momentEditorText.track.playing(
      formatClock(Math.floor(((playheadMs ?? 0) - pass.startMs) / 1000) * 1000),
      formatClock(pass.lengthMs),
    );
  const playing = useMemo(() => (trackId && words ? { trackId, words } : null), [trackId, words]);
  return <NowPlayingContext value={playing}>{children}</NowPlayingContext>;
}

/** Its children, or in their place the track's time while it plays. */
export function PlayingOr({ trackId, children }: { trackId: string; children: ReactElement }): ReactElement {
  const playing = useContext(NowPlayingContext);
  if (playing?.trackId !== trackId) return children;
  return (
    <View style={styles.line}>
      <Icon name="volume-high" size={14} color={tones.success.text} />
      <AppText variant="detail" tone="success" tabular numberOfLines={1}>
        {playing.words}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
