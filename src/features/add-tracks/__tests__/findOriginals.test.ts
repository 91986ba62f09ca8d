import { listScores } from '../../../../server/originals/catalogue';
import { indexOriginals, occasionOf } from '../utils/findOriginals';

const records = listScores().map((score) => ({ ...score, fileUrl: '', addedAt: '2026-01-01T00:00:00Z' }));
const findOriginals = indexOriginals(records);

test.each([
  ['entrance', 'Canon in D', 'Wedding March'],
  ['walking down the aisle', 'Bridal Chorus', 'Ode to Joy'],
  ['“Here Comes the Bride”', 'Bridal Chorus', 'Canon in D'],
  ['songs for our first dance', 'The Slowest Dance of the Night', 'Corks Away Polka'],
  ['violin', 'Air on the G String', 'Gymnopédie No. 1'],
  ['Pachelbel’s Canon', 'Canon in D', 'Bridal Chorus'],
  ['exit music', 'Wedding March', 'Canon in D'],
  ['romantic', 'White Peonies', 'Corks Away Polka'],
  ['upbeat', 'Corks Away Polka', 'White Peonies'],
  ['cake cutting', 'Raise Your Glasses', 'Bridal Chorus'],
  ['pianos', 'Still Water', 'Canon in D'],
  ['harp', 'Morning Mood', records.find(({ id }) => id === 'te-deum-prelude').title],
  ['mendelson', 'Wedding March', 'Bridal Chorus'],
  ['greensl', 'Greensleeves', 'Canon in D'],
  ['danny boy', 'Londonderry Air', 'Greensleeves'],
  ['gymnopedie no. 1', 'Gymnopédie No. 1', 'Greensleeves'],
])('%s finds %s and not %s', (query, wanted, unwanted) => {
  const titles = findOriginals(query, 'all').map(({ title }) => title);
  expect(titles).toContain(wanted);
  expect(titles).not.toContain(unwanted);
});

test('a match by title comes first, and otherwise the best known', () => {
  expect(findOriginals('wedding march', 'all')[0].title).toBe('Wedding March');
  expect(findOriginals('canon in d major', 'all')[0].title).toBe('Canon in D');
  expect(findOriginals('', 'processional')[0].title).toBe('Canon in D');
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
