import type { Tabs } from './types';

const NAME = 'wedding-music-tabs';

const channel = new BroadcastChannel(NAME);

// Every tab holds this shared lock until it closes, so that `isAlone` can count them. Web Locks are unavailable over
// plain HTTP on the local network.
void navigator.locks?.request(NAME, { mode: 'shared' }, () => new Promise(() => undefined));

export const tabs: Tabs = {
  announce: (key) => channel.postMessage(key),

  listen(listener) {
    const listening = new AbortController();
    channel.addEventListener('message', ({ data }) => listener(String(data)), listening);
    // A broadcast can arrive before localStorage shows the change. The `storage` event always comes after.
    window.addEventListener('storage', ({ key }) => key !== null && listener(key), listening);
    return () => listening.abort();
  },

  async isAlone() {
    const locks = await navigator.locks?.query();
    return locks?.held ? locks.held.filter(({ name }) => name === NAME).length === 1 : null;
  },

  withLock: async (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work()),

  askBeforeClosing() {
    const asking = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), asking);
    return () => asking.abort();
  },
};
