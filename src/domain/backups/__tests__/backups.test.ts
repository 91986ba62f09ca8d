import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { withoutAudioStates } from '../../audio/audioStates';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { decodeBackup, encodeBackup, restoredCopy } from '../backups';
import type { Backup } from '../backups';
import { allTracks } from '../../wedding/records';
import { weddingSchema } from '../../wedding/schemas';
import type { Wedding } from '../../wedding/schemas';

const wedding = aWedding({
  date: '2027-06-12',
  moments: [aMoment({ crossfadeSec: 4, tracks: [aTrack({ trimStartMs: 45_000 }), aTrack({ loop: true })] })],
});
const backupOf = (payload: Wedding): Backup => ({
  id: randomUUID(),
  weddingId: payload.id,
  createdAt: payload.createdAt,
  trigger: 'daily',
  payload: withoutAudioStates(payload),
});
const restore = (original: Wedding) => restoredCopy(original, ' (restored)', randomUUID, new Date());

test('a backup file is ASCII and gives back any title unchanged', () => {
  const titles = fc.oneof(fc.string({ unit: 'binary', maxLength: 50 }), fc.constant('\uFFFD\u007f\\u0041'));
  fc.assert(
    fc.property(titles, (title) => {
      const backup = backupOf(aWedding({ moments: [aMoment({ tracks: [aTrack({ title })] })] }));
      const text = encodeBackup(backup, 2);
      expect(text).toMatch(/^[\n -~]+$/);
      expect(decodeBackup(text)).toEqual({ ok: true, value: backup });
    }),
    { seed: 6 },
  );
});

test('a backup file cut short anywhere is damaged', () => {
  const text = encodeBackup(backupOf(wedding)).trimEnd();
  for (let length = 0; length < text.length; length++) {
    expect(decodeBackup(text.slice(0, length))).toEqual({ ok: false, reason: 'damaged' });
  }
});

test('a backup file of a later version is told from a damaged one', () => {
  expect(decodeBackup('{"version":999,"shape":"unknown"}')).toEqual({ ok: false, reason: 'newer' });
  expect(decodeBackup('{"version":1,"shape":"unknown"}')).toEqual({ ok: false, reason: 'damaged' });
});

test('a restored copy has the same music and settings under new ids', () => {
  const copy = restore(wedding);
  const idsOf = (one: Wedding) => [one, ...one.moments, ...allTracks(one)].map(({ id }) => id);
  expect(weddingSchema.parse(copy)).toMatchObject({
    name: 'Our Day (restored)',
    date: '2027-06-12',
    moments: [{ weddingId: copy.id, crossfadeSec: 4, tracks: [{ trimStartMs: 45_000 }, { loop: true }] }],
  });
  expect(allTracks(copy).map(({ sourceId }) => sourceId)).toEqual(
    allTracks(wedding).map(({ sourceId }) => sourceId),
  );
  expect(new Set([...idsOf(wedding), ...idsOf(copy)]).size).toBe(8);
});

test.each([
  ['x'.repeat(60), `${'x'.repeat(49)} (restored)`],
  ['💍'.repeat(30), `${'💍'.repeat(24)} (restored)`],
  ['Ours (restored) (restored)', 'Ours (restored)'],
])('a name takes the suffix once, and is shortened for it', (name, expected) => {
  expect(restore({ ...wedding, name }).name).toBe(expected);
});
