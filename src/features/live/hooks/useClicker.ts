/** Clickers work in a browser. React Native hands an app no keys. */
export const useClicker: (onClick: (() => void) | null) => void = () => undefined;
