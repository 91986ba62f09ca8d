import type { Backend } from '../backend';

/** Renders the named scores, or all of them, into the cache. Those already there cost nothing. */
export async function render({ originals }: Backend, ids: string[]): Promise<void> {
  const unknown = ids.filter((id) => !originals.scores.some((score) => score.id === id));
  if (unknown.length > 0) throw new Error(`No built-in track has the id ${unknown.join(', ')}.`);
  const scores = originals.scores.filter(({ id }) => ids.length === 0 || ids.includes(id));
  let done = 0;
  await Promise.all(
    scores.map(async (score) => {
      await originals.renderedPath(score);
      console.log(`${++done}/${scores.length} ${score.title}`);
    }),
  );
}
