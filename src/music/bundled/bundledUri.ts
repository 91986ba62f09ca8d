import { Asset } from 'expo-asset';
import air from '../../../assets/demo/air-on-the-g-string.mp3';
import bridalChorus from '../../../assets/demo/bridal-chorus.mp3';
import canon from '../../../assets/demo/canon-in-d.mp3';
import jesuJoy from '../../../assets/demo/jesu-joy.mp3';
import weddingMarch from '../../../assets/demo/wedding-march.mp3';
import type { BundledId } from './tracks';

const ASSETS: Record<BundledId, number> = {
  'air-on-the-g-string': air,
  'bridal-chorus': bridalChorus,
  'canon-in-d': canon,
  'jesu-joy': jesuJoy,
  'wedding-march': weddingMarch,
};

/** A file on a phone; in the browser, an address on the app's server. */
export async function bundledUri(id: BundledId): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(ASSETS[id]).downloadAsync();
  return localUri ?? uri;
}
