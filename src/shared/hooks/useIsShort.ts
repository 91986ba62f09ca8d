import { useWindowDimensions } from 'react-native';

const MAX_HEIGHT = 500;
/** Outside these widths, a low window is an upright phone or a tablet with its keyboard open. */
const WIDTH = { min: 560, max: 1000 };

/** True on a phone held sideways, which has no height to spare. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_HEIGHT && width >= WIDTH.min && width < WIDTH.max;
}
