import { isolated, quoted } from '../names';

test.each(['חופה', 'الزفة', 'Song 2 (שיר)', '\u202eEntrance'])('%s is isolated', (name) => {
  expect(quoted(name)).toBe(`“\u2068${name}\u2069”`);
});

test('a left-to-right name is left as it is', () => {
  expect(isolated('Première danse 💃 入場')).toBe('Première danse 💃 入場');
});

test('a name cannot break out of its isolation', () => {
  expect(isolated('\u2069חופה\u2067')).toBe('\u2068חופה\u2069');
});
