import type { Tabs } from './types';

const doNothing = (): void => undefined;

export const tabs: Tabs = {
  announce: doNothing,
  listen: () => doNothing,
  isAlone: async () => true,
  withLock: (_name, work) => work(),
  askBeforeClosing: () => doNothing,
};
