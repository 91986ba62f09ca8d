import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants';

/** True on a small phone, where a line has no room for decoration. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.phone;
}
