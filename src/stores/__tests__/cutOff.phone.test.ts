import * as fc from 'fast-check';
import { aMoment, aTrack, aWedding } from '../../__tests__/support/fixtures';
import { standIn } from '../../__tests__/support/standInServer';
import { wavTone } from '../../../e2e/support/tones';
import { addTracks, removeMoment, updateMoment } from '../../domain/wedding/changes';
import { allTracks, newTrack } from '../../domain/wedding/records';
import type { Wedding } from '../../domain/wedding/schemas';
import { stampChanges } from '../../domain/merge/stamps';
import { importAudioFile } from '../../music/import';
import { localFiles } from '../../shared/services/files/localFileStore';
import { checkTrackAudio } from '../../music/track-audio';
import { newId } from '../../shared/utils/newId';
import { cleanUpAudio } from '../backups/audioCleanUp';
import { backUpWedding } from '../persistence/backupFiles';
import { findLatestBackup, restoreAsCopy } from '../backups/restore';
import { deleteMoment, deleteWedding } from '../weddings/deletions';
import { runRound } from '../sync/syncRound';
import { editWedding } from '../weddings/weddingEdits';
import { getWeddings } from '../weddings/weddingsStore';
import { saveNow } from '../persistence/writeQueue';
import { checkEveryCutOff, summarise } from './support/cutOff';
import { openWith } from './support/device';

const anyWedding = fc
  .array(fc.array(fc.string({ unit: 'grapheme', maxLength: 8 }), { maxLength: 3 }), {
    minLength: 1,
    maxLength: 3,
  })
  .map((moments) =>
    aWedding({
      moments: moments.map((titles) => aMoment({ tracks: titles.map((title) => aTrack({ title })) })),
    }),
  );

interface Operation {
  run: (wedding: Wedding, momentId: string) => Promise<unknown>;
  prepare?: (wedding: Wedding, momentId: string) => Promise<void>;
  resumes?: boolean;
  checkAfter?: (wedding: Wedding) => Promise<void>;
}

async function isBackedUp(wedding: Wedding) {
  const backup = await findLatestBackup(wedding.id);
  expect(backup && summarise(backup.payload)).toEqual(summarise(wedding));
}

const syncOnce = () => runRound(async () => undefined);

/** A sync that brings in what another device did to a wedding that both had. */
const syncOf = (changeElsewhere: (wedding: Wedding, momentId: string) => void): Operation => ({
  async prepare(wedding, momentId) {
    standIn.stored.clear();
    await syncOnce();
    await syncOnce();
    changeElsewhere(wedding, momentId);
  },
  run: syncOnce,
  resumes: true,
  checkAfter: isBackedUp,
});

const OPERATIONS: Record<string, Operation> = {
  'an edit': { run: async ({ id }, momentId) => editWedding(id, updateMoment(momentId, { fadeOutSec: 8 })) },
  'an import': {
    async run({ id }, momentId) {
      // Quiet, so that a louder playback copy is stored as well.
      const { name, buffer } = wavTone({ title: 'Imported', seconds: 1.1, peakDbfs: -9 });
      const audio = await importAudioFile({
        name,
        uri: localFiles.placeOutside(name, Uint8Array.from(buffer)),
      });
      editWedding(id, addTracks(momentId, [newTrack(newId(), { ...audio, source: 'file' })]));
    },
    async checkAfter() {
      await cleanUpAudio();
      const imported = getWeddings()
        .flatMap(allTracks)
        .filter(({ title }) => title === 'Imported');
      expect(await Promise.all(imported.map(checkTrackAudio))).toEqual(['ready']);
    },
  },
  'deleting a moment': { run: ({ id }, momentId) => deleteMoment(id, momentId), checkAfter: isBackedUp },
  'deleting a wedding': { run: ({ id }) => deleteWedding(id), checkAfter: isBackedUp },
  'a restore': {
    async run({ id }) {
      const backup = await findLatestBackup(id);
      if (backup) restoreAsCopy(backup);
    },
  },
  'a sync that renames a wedding and deletes a moment': syncOf((wedding, momentId) => {
    standIn.put(stampChanges(wedding, { ...removeMoment(momentId)(wedding), name: 'Renamed' }, new Date()));
  }),
  'a sync in which an edit loses': {
    ...syncOf((wedding, momentId) => {
      editWedding(wedding.id, updateMoment(momentId, { note: 'Ours' }));
      const theirs = updateMoment(momentId, { note: 'Theirs' })(wedding);
      standIn.put(stampChanges(wedding, theirs, new Date(Date.now() + 5000)));
    }),
    async checkAfter({ id }) {
      expect((await findLatestBackup(id))?.payload.moments.map(({ note }) => note)).toContain('Ours');
    },
  },
  'a sync that deletes a wedding': syncOf(({ id }) => standIn.remove(id)),
};

describe.each(Object.entries(OPERATIONS))('%s', (_, { prepare, run, resumes, checkAfter }) => {
  test.each([
    ['with room', false, 1],
    ['with AsyncStorage full and 30 backups kept', true, 30],
  ])(
    'reopens to the state before or after, whichever write fails or is the last (%s)',
    (_, isFull, backups) =>
      fc.assert(
        fc.asyncProperty(anyWedding, fc.nat(), async (wedding, pick) => {
          await openWith(wedding, aWedding({ name: 'Bystander', createdAt: '2999-01-01T00:00:00.000Z' }));
          for (let count = 0; count < backups; count++)
            await backUpWedding({ ...wedding, name: 'Earlier' }, 'daily');
          const momentId = wedding.moments[pick % wedding.moments.length]?.id ?? '';
          await prepare?.(wedding, momentId);
          await saveNow();
          await checkEveryCutOff({
            isFull,
            resumes,
            run: () => run(wedding, momentId),
            checkAfter: async () => checkAfter?.(wedding),
            checkAlways: async () => expect(await findLatestBackup(wedding.id)).not.toBeNull(),
          });
        }),
        { seed: 6, numRuns: 4, endOnFailure: true },
      ),
  );
});
