import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useIsLive } from '../stores/liveGate';
import { navigationRef } from './navigationRef';

/** iOS hands over its own copy of the file, and Android another app's address for it. */
const FILE_ADDRESS = /^(file|content):/;
const LIVE_ROUTES = ['Live', 'Rehearsal'];

/** Opens a wedding file that was tapped in another app, such as Mail. One that comes in Live Mode waits for Exit. */
export function useIncomingFiles(): void {
  useEffect(() => {
    let waiting: string | null = null;
    function open(): void {
      if (waiting === null || !navigationRef.isReady()) return;
      if (useIsLive.getState() || LIVE_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '')) return;
      const uri = waiting;
      waiting = null;
      navigationRef.navigate('OpenWeddingFile', { uri });
    }
    function receive(url: string | null): void {
      if (url && FILE_ADDRESS.test(url)) waiting = url;
      open();
    }
    void Linking.getInitialURL().then(receive);
    const links = Linking.addEventListener('url', ({ url }) => receive(url));
    const stops = [
      navigationRef.addListener('ready', open),
      navigationRef.addListener('state', open),
      () => links.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
