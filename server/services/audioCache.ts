import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Audio files on this server's disk. Each is made once, and any can be deleted and made again. */
export class AudioCache {
  private readonly making = new Map<string, Promise<void>>();

  constructor(private readonly folder: string) {}

  /** The file's path. Callers who ask while it is being made share that work; a failure is not remembered. */
  async pathOf(name: string, make: () => Promise<Uint8Array>): Promise<string> {
    const path = join(this.folder, name);
    if (!existsSync(path) && !this.making.has(name)) {
      this.making.set(
        name,
        this.store(path, make).finally(() => this.making.delete(name)),
      );
    }
    await this.making.get(name);
    return path;
  }

  async removeWhere(isUnwanted: (name: string) => boolean): Promise<void> {
    const names = existsSync(this.folder) ? await readdir(this.folder) : [];
    await Promise.all(names.filter(isUnwanted).map((name) => rm(join(this.folder, name), { force: true })));
  }

  private async store(path: string, make: () => Promise<Uint8Array>): Promise<void> {
    const audio = await make();
    const partial = `${path}.${randomUUID()}.partial`;
    await mkdir(this.folder, { recursive: true });
    try {
      await writeFile(partial, audio, { flush: true });
      await rename(partial, path);
    } finally {
      await rm(partial, { force: true });
    }
  }
}
