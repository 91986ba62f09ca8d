import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { momentNameSchema, weddingNameSchema, weddingSchema } from '../schemas';

const INVISIBLE = ['200b', '200d', '200f', '2060', 'ad', '3164', '115f', '2800', 'fe0f', '34f', '7', 'e0020'];

test.each(INVISIBLE)('U+%s cannot be typed as a name, but one stored with it opens', (code) => {
  const blank = String.fromCodePoint(parseInt(code, 16));
  const name = `${blank} ${blank}`;
  expect(weddingNameSchema.safeParse(name).success).toBe(false);
  expect(momentNameSchema.safeParse(name).success).toBe(false);
  const stored = aWedding({ name, moments: [aMoment({ name })] });
  expect(weddingSchema.parse(stored)).toMatchObject({ name, moments: [{ name }] });
});

test.each(['👰\u200d♀\ufe0f', 'می\u200cخواهم', '婚', '1', '?'])(
  '%s is a name, and is kept as typed',
  (name) => {
    expect(weddingNameSchema.parse(name)).toBe(name);
    expect(momentNameSchema.parse(name)).toBe(name);
  },
);
