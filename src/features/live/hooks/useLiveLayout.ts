import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../shared/constants';

const LARGEST_TEXT = 1.6;
/** A button keeps its size, so its label can follow the system's text size only this far. */
const LARGEST_LABEL = 1.15;

export interface LiveLayout {
  /** The controls stand beside the stage, not below it. */
  isSideBySide: boolean;
  /** The running order has its own column, if that leaves the stage enough room at the system's text size. */
  showsRunningOrder: boolean;
  /** Too short for Fade Out and Next Moment to have a row each. */
  sharesRow: boolean;
  /** Multiplies targets and gaps: 1 on the smallest phone, and a little less when it lies on its side. */
  scale: number;
  /** Scales the buttons' text. */
  labelZoom: number;
  /** Scales the stage's text. `useFit` may reduce it. */
  stageZoom: number;
  smallestType: number;
  /** The height of the small buttons, whose labels take two lines. */
  minorHeight: number;
}

/** Depends on the window alone, never on the state, so that no button ever moves. */
export function useLiveLayout(): LiveLayout {
  const { fontScale, ...window } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const shortSide = Math.min(window.width, window.height);
  return useMemo(() => {
    const isSideBySide = width > height;
    const room = isSideBySide ? Math.min(width / 780, height / 400) : Math.min(width / 320, height / 700);
    const scale = Math.min(1.5, Math.max(height < 340 ? 0.9 : 1, room));
    return {
      isSideBySide,
      showsRunningOrder: width >= sizes.tablet * fontScale && height >= sizes.column,
      sharesRow: height < (isSideBySide ? 365 : 700),
      scale,
      labelZoom: scale * Math.min(LARGEST_LABEL, Math.max(1, fontScale)),
      stageZoom: scale * Math.min(LARGEST_TEXT, Math.max(1, fontScale)),
      smallestType: shortSide >= 390 ? 16 : shortSide >= 360 ? 14 : 12,
      minorHeight: Math.round(shortSide < 360 ? sizes.target : 52 * Math.max(1, scale)),
    };
  }, [width, height, shortSide, fontScale]);
}
