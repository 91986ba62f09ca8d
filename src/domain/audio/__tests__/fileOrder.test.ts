import { inPlayingOrder } from '../fileOrder';

test.each([
  ['numbered names', ['1 a', '10 j', '2 b'], ['1 a', '2 b', '10 j']],
  [
    'names with no tags',
    ['song 10', 'Été', 'Song 9', 'air', 'air 2'],
    ['air', 'air 2', 'Été', 'Song 9', 'song 10'],
  ],
  ['an album', ['Air 1/10', 'Bell 2/1', 'Canon 1/2'], ['Canon', 'Air', 'Bell']],
  [
    'two discs whose names repeat their numbers',
    ['01 b 2/1', '01 z 1/1', '02 a 1/2'],
    ['01 z', '02 a', '01 b'],
  ],
  ['a numbered playlist of songs from several albums', ['01 a 1/7', '02 b 1/3'], ['01 a', '02 b']],
  ['songs that share a track number', ['c 1/1', 'a 1/2', 'b 1/1'], ['a', 'b', 'c']],
  ['songs of which one has no track number', ['a 1/2', 'b 1/1', 'c'], ['a', 'b', 'c']],
])('%s come in the order that people expect', async (_case, picked, expected) => {
  // Each is a name, then any disc and track number.
  const files = picked.map((text) => {
    const [, name, disc, track] = /^(.*?)(?: (\d)\/(\d+))?$/.exec(text);
    return { name: `${name}.mp3`, disc: disc ? Number(disc) : null, track: track ? Number(track) : null };
  });
  const ordered = await inPlayingOrder(files, async (file) => file);
  expect(ordered.map(({ name }) => name)).toEqual(expected.map((name) => `${name}.mp3`));
});
