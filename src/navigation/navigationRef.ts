import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from './routes';

/** Navigation for code that stands outside every screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
