import { useLastTap } from '../../utils/taps';

/** Calls back during each tap. Returns the function that stops it. */
export const onTap = (listener: () => void): (() => void) => useLastTap.subscribe((tap) => tap && listener());
