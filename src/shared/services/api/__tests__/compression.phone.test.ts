import { api } from '..';
import { aMoment, aTrack, aWedding } from '../../../../__tests__/support/fixtures';
import { standIn } from '../../../../__tests__/support/standInServer';

test('a wedding of 300 tracks leaves a phone as gzip, and arrives whole', async () => {
  const wedding = aWedding({ moments: [aMoment({ tracks: Array.from({ length: 300 }, () => aTrack()) })] });
  await api.weddings.put(wedding);
  expect(standIn.requests.at(-1).encoding).toBe('gzip');
  expect(standIn.wedding(wedding.id).moments[0].tracks).toHaveLength(300);
});
