import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../../shared/hooks/useIsWide';

/** The header, the footer, and the controls that must be in sight with the waveform. */
const CONTROLS = { narrow: 430, wide: 255 };
const WAVE = { min: 120, max: 320 };
const CLOSE_UP = 56;
/** Room for a glimpse of what lies below the close-ups, so that the user sees that the screen scrolls. */
const NEXT_LINES = 40;

/** The waveform takes the room that its controls leave. A short window has no close-ups. */
export function useWaveHeights(): { wave: number; closeUp: number } {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - CONTROLS[useIsWide() ? 'wide' : 'narrow'];
  const besideCloseUps = room - CLOSE_UP - NEXT_LINES;
  return besideCloseUps > 1.5 * WAVE.min
    ? { wave: Math.min(WAVE.max, besideCloseUps), closeUp: CLOSE_UP }
    : { wave: Math.max(WAVE.min, room), closeUp: 0 };
}
