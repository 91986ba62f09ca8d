import type { Wedding } from '../../../domain/wedding/schemas';
import { useStorageHealth } from '../../persistence/storageHealth';
import { getWeddings } from '../../weddings/weddingsStore';
import { saveNow } from '../../persistence/writeQueue';
import { beforeEachWrite, copyDisk, DISK_FULL, mendStorage, reopen, type Disk } from './device';

/** `lacks` is among them since an optional copy may be the write that fails. */
const DIFFERS_EACH_RUN =
  /^(id|weddingId|momentId|createdAt|updatedAt|times|tombstones|restoredFrom|deletions|offlineState|sound)$/;

export const summarise = (wedding: Wedding): unknown =>
  JSON.parse(JSON.stringify(wedding, (key, value) => (DIFFERS_EACH_RUN.test(key) ? undefined : value)));

const weddingsShown = () =>
  getWeddings()
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(summarise);

interface Trial {
  /** Changes the weddings. It may reject when a write fails. */
  run: () => Promise<unknown>;
  /** Whether AsyncStorage refuses every value for lack of room. */
  isFull: boolean;
  /** What must also hold once the reopened app shows the change. */
  checkAfter?: () => Promise<void>;
  /** Whether running it again after any reopening must end in the state after. */
  resumes?: boolean;
  checkAlways: () => Promise<void>;
}

/**
 * Runs an operation from the present state once for each of its writes. The app is killed at that write, or
 * that write fails, or it and all later ones fail; each time it must reopen to the state before or after.
 */
export async function checkEveryCutOff({
  run,
  isFull,
  checkAfter,
  resumes,
  checkAlways,
}: Trial): Promise<void> {
  const start = copyDisk();

  async function attempt(atWrite: (index: number) => void): Promise<void> {
    await reopen(start);
    let index = 0;
    beforeEachWrite((_, kind) => {
      if (isFull && kind === 'setItem') throw DISK_FULL;
      atWrite(index++);
    });
    await run().catch(() => undefined);
    await saveNow();
  }

  await reopen(start);
  const before = weddingsShown();
  const killed: Disk[] = [];
  await attempt(() => killed.push(copyDisk()));
  const after = weddingsShown();
  expect(after).not.toEqual(before);

  async function expectToReopen(disk: Disk, allowed = [before, after]): Promise<void> {
    await reopen(disk);
    expect(useStorageHealth.getState().unreadable).toEqual({});
    expect(allowed).toContainEqual(weddingsShown());
    if (JSON.stringify(weddingsShown()) !== JSON.stringify(before)) await checkAfter?.();
    await checkAlways();
    if (!resumes) return;
    await run();
    await saveNow();
    expect(weddingsShown()).toEqual(after);
  }

  await expectToReopen(copyDisk(), [after]);
  for (const [cut, disk] of killed.entries()) {
    await expectToReopen(disk);
    for (const fails of [(index: number) => index === cut, (index: number) => index >= cut]) {
      await attempt((index) => {
        if (fails(index)) throw new Error('I/O error');
      });
      const [unrepaired, shown] = [copyDisk(), weddingsShown()];
      expect([before, after]).toContainEqual(shown);
      // What the user was shown is stored as soon as storage works again.
      mendStorage();
      expect(await saveNow()).toBe(true);
      await expectToReopen(copyDisk(), [shown]);
      await expectToReopen(unrepaired);
    }
  }
}
