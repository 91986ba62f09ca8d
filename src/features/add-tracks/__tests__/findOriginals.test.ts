import { listScores } from '../../../../server/originals/catalogue';
import { findOriginals, occasionOf } from '../utils/findOriginals';

const records = listScores().map((score) => ({ ...score, fileUrl: '', addedAt: '2026-01-01T00:00:00Z' }));

test.each([
  ['entrance', 'Canon in D', 'Wedding March'],
  ['walking down the aisle', 'Bridal Chorus', 'Ode to Joy'],
  ['“Here Comes the Bride”', 'Bridal Chorus', 'Canon in D'],
  ['songs for our first dance', 'The Slowest Dance of the Night', 'Corks Away Polka'],
  ['violin', 'Air on the G String', 'Gymnopédie No. 1'],
  ['Pachelbel’s Canon', 'Canon in D', 'Bridal Chorus'],
  ['exit music', 'Wedding March', 'Canon in D'],
  ['danny boy', 'Londonderry Air', 'Greensleeves'],
  ['gymnopedie no. 1', 'Gymnopédie No. 1', 'Greensleeves'],
])('%s finds %s and not %s', (query, wanted, unwanted) => {
  const titles = findOriginals(records, query, 'all').map(({ title }) => title);
  expect(titles).toContain(wanted);
  expect(titles).not.toContain(unwanted);
});

test('a match by title comes first, and otherwise the best known', () => {
  expect(findOriginals(records, 'wedding march', 'all')[0].title).toBe('Wedding March');
  expect(findOriginals(records, '', 'processional')[0].title).toBe('Canon in D');
});

test.each([
  ['Guests arrive', 'prelude'],
  ['Bride’s Entrance', 'processional'],
  ['Signing of the Register', 'signing'],
  ['Bride & groom exit', 'recessional'],
  ['Father-daughter dance', 'reception'],
  ['Grand Entrance', 'reception'],
  ['Strings for Abundance', 'all'],
])('the moment %s starts on %s', (name, occasion) => {
  expect(occasionOf(name)).toBe(occasion);
});
