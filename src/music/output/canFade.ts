export const canFade = (): boolean => true;
