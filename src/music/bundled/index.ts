import type { Sound } from '../../domain/audio/sound';
import { files, type OpenedUri } from '../../shared/services/files';
import { bundledUri } from './bundledUri';
import { BUNDLED_IDS, BUNDLED_TRACKS, type BundledId } from './tracks';

export { BUNDLED_IDS, BUNDLED_TRACKS, type BundledId } from './tracks';

/**
 * Copies of the bundled audio in one folder of app storage, for the demo or the sample library. In a browser only a
 * copy plays offline.
 */
export class BundledCopies {
  private readonly copying = new Map<BundledId, Promise<void>>();

  constructor(private readonly folder: string) {}

  sourceIdOf(id: BundledId): string {
    return `${this.folder}:${id}`;
  }

  idOf(sourceId: string): BundledId | undefined {
    return BUNDLED_IDS.find((id) => this.sourceIdOf(id) === sourceId);
  }

  has(id: BundledId): Promise<boolean> {
    return files.exists(this.pathOf(id));
  }

  /** Makes the copy unless it is there. */
  keep(id: BundledId): Promise<void> {
    const copying = this.copying.get(id) ?? this.copy(id).finally(() => this.copying.delete(id));
    this.copying.set(id, copying);
    return copying;
  }

  /** Whether the copy is there, after an attempt to make it. */
  tryToKeep(id: BundledId): Promise<boolean> {
    return this.keep(id).then(
      () => true,
      () => false,
    );
  }

  /** The copy, or else the bundled file itself. */
  async open(id: BundledId): Promise<OpenedUri> {
    if (await this.has(id)) return files.openUri(this.pathOf(id));
    return { uri: await bundledUri(id), close: () => undefined };
  }

  async removeAll(): Promise<void> {
    await Promise.allSettled(this.copying.values());
    await Promise.all(BUNDLED_IDS.map((id) => files.remove(this.pathOf(id))));
  }

  private async copy(id: BundledId): Promise<void> {
    if (!(await this.has(id))) await files.copyIn(this.pathOf(id), { uri: await bundledUri(id) });
  }

  pathOf(id: BundledId): string {
    return `${this.folder}/${id}.mp3`;
  }
}

/** Undefined unless the `sourceId` is some feature's copy of a bundled track. */
const bundledIdOf = (sourceId: string): BundledId | undefined =>
  BUNDLED_IDS.find((id) => sourceId.endsWith(`:${id}`));

export function bundledSound(sourceId: string): Sound | null {
  const id = bundledIdOf(sourceId);
  return id ? BUNDLED_TRACKS[id].sound : null;
}

export async function bundledWaveform(sourceId: string): Promise<number[]> {
  const id = bundledIdOf(sourceId);
  return id ? (await import('./waveforms')).waveforms[id] : [];
}

export const demoAudio = new BundledCopies('demo');
