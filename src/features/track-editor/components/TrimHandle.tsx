import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Slidable } from '../../../shared/components';
import { colors, radii, sizes, tones } from '../../../shared/constants';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { trimRange, TRIM_STEP_MS, clampTrim, type TrimEdge } from '../utils/trimMoves';
import { formatTrim } from '../utils/trimText';

/** How far a handle's touch area reaches away from the section, so that two close handles can each be caught. */
export const HANDLE_REACH = 28;
const GRIP_WIDTH = 16;
const LINE_WIDTH = 2;
const KEY_STEP_MS = 1000;

interface Props {
  draft: TrackDraft;
  edge: TrimEdge;
  /** Where the trim lies along the waveform. */
  x: number;
  pointsPerMs: number;
  disabled: boolean;
  /** A handle covers part of the waveform, and passes on a tap that falls there. */
  onTap: (x: number) => void;
}

export function TrimHandle({ draft, edge, x, pointsPerMs, disabled, onTap }: Props): ReactElement {
  const { track } = draft;
  const valueMs = Math.min(track[edge], track.durationMs);
  const { minMs, maxMs } = trimRange(track, edge);
  const grabbedAtMs = useRef(valueMs);
  const moveTo = (ms: number): void => draft.set({ [edge]: clampTrim(track, edge, ms) });
  const dragBy = (distance: number): void => {
    const ms = grabbedAtMs.current + distance / pointsPerMs;
    moveTo(ms >= track.durationMs ? track.durationMs : Math.round(ms / TRIM_STEP_MS) * TRIM_STEP_MS);
  };
  const left = x + (edge === 'trimStartMs' ? 0 : 2 * HANDLE_REACH - sizes.target);

  return (
    <Slidable
      label={trackEditorText.trim[edge].handle}
      range={{
        min: Math.floor(minMs / 1000),
        max: Math.ceil(maxMs / 1000),
        now: Math.round(valueMs / 1000),
        text: formatTrim(valueMs),
      }}
      disabled={disabled}
      onSlideStart={() => (grabbedAtMs.current = valueMs)}
      onSlide={({ distance }) => dragBy(distance)}
      onTap={(offset) => onTap(left + offset - HANDLE_REACH)}
      onStep={(direction) => moveTo(valueMs + direction * KEY_STEP_MS)}
      style={[styles.area, { left }]}
    >
      <View style={[styles.handle, edge === 'trimEndMs' && styles.mirrored]}>
        <View style={styles.grip}>
          <View style={styles.notch} />
        </View>
        <View style={styles.line} />
      </View>
    </Slidable>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, bottom: 0, width: sizes.target },
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: HANDLE_REACH - GRIP_WIDTH - LINE_WIDTH,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  grip: {
    width: GRIP_WIDTH,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: LINE_WIDTH,
    borderTopLeftRadius: radii.md,
    borderBottomLeftRadius: radii.md,
    backgroundColor: tones.accent.text,
  },
  line: { width: LINE_WIDTH, alignSelf: 'stretch', backgroundColor: tones.accent.text },
  notch: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.page },
});
