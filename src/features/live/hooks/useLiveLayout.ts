import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../shared/constants';

export interface LiveLayout {
  /** The controls stand beside the stage, not below it. */
  isSideBySide: boolean;
  showsRunningOrder: boolean;
  /** Too short for Fade Out and Next Moment to have a row each. */
  sharesRow: boolean;
  /** Multiplies type and targets: 1 on the smallest phone, and a little less when it lies on its side. */
  scale: number;
  /** How far the system's text size may enlarge the type before it would need scrolling. */
  textGrowth: number;
}

/** Depends on the window alone, never on the state, so that no button ever moves. */
export function useLiveLayout(): LiveLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  return useMemo(() => {
    const isSideBySide = width > height;
    const room = isSideBySide ? Math.min(width / 740, height / 400) : Math.min(width / 320, height / 640);
    return {
      isSideBySide,
      showsRunningOrder: window.width >= sizes.tablet,
      sharesRow: height < (isSideBySide ? 365 : 700),
      scale: Math.min(1.55, Math.max(height < 340 ? 0.9 : 1, room)),
      textGrowth: room > 1.1 ? 1.2 : 1,
    };
  }, [width, height, window.width]);
}
