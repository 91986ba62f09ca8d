import { z } from 'zod';

export const OCCASIONS = ['prelude', 'processional', 'signing', 'recessional', 'reception'] as const;
export const ENSEMBLES = ['piano', 'strings', 'harp', 'guitar', 'organ', 'brass'] as const;

const headerSchema = z.object({
  title: z.string('T: must give the title').min(1, 'T: must give the title'),
  composer: z.string('C: must give the composer').min(1, 'C: must give the composer'),
  occasion: z.enum(OCCASIONS, `G: must be one of ${OCCASIONS.join(', ')}`),
  ensemble: z.enum(ENSEMBLES, `N: must be one of ${ENSEMBLES.join(', ')}`),
});

export type ScoreHeader = z.infer<typeof headerSchema>;

export function headerField(abc: string, letter: string): string | undefined {
  return new RegExp(`^${letter}:(.*)$`, 'm').exec(abc)?.[1]?.trim();
}

export function readHeader(abc: string): ScoreHeader {
  const header = headerSchema.safeParse({
    title: headerField(abc, 'T'),
    composer: headerField(abc, 'C'),
    occasion: headerField(abc, 'G'),
    ensemble: headerField(abc, 'N'),
  });
  if (!header.success) throw new Error(header.error.issues.map((issue) => issue.message).join('; '));
  return header.data;
}
