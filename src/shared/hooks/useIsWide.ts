import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants';

/** True on tablets, and on large phones held sideways. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.tablet;
}
