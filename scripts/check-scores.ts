import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { readScoreFile, readScoreFiles, type ScoreFile } from '../server/originals/catalogue';
import { checkScore } from '../server/originals/checks/checkScore';
import { checkSound, decodeMp3 } from '../server/originals/checks/checkSound';
import { findClashes } from '../server/originals/checks/findClashes';
import { findSharedMelodies } from '../server/originals/checks/findSharedMelodies';
import { readVoices } from '../server/originals/readVoices';
import { renderScore } from '../server/originals/renderScore';
import { durationMsOf } from '../server/originals/timing';

const USAGE = 'Usage: tsx scripts/check-scores.ts [--render] [--save-durations] [files…]';

/** Prints one score's findings and says whether it passed. */
async function report({ id, abc }: ScoreFile, shouldRender: boolean): Promise<boolean> {
  const problems = checkScore(id, abc);
  const figures: string[] = [];
  const clashes: string[] = [];
  if (problems.length === 0) {
    const voices = readVoices(abc);
    const durationMs = durationMsOf(voices);
    figures.push(`${Math.round(durationMs / 1000)} s`);
    clashes.push(...findClashes(voices));
    if (shouldRender) {
      const sound = checkSound(await decodeMp3(await renderScore(abc)), durationMs);
      figures.push(`peak ${sound.peakDbfs.toFixed(2)} dBFS`, `average ${sound.averageDbfs.toFixed(1)} dBFS`);
      problems.push(...sound.problems);
    }
  }
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${id}  ${figures.join(', ')}`);
  for (const problem of problems) console.log(`       error: ${problem}`);
  for (const clash of clashes) console.log(`       clash: ${clash}`);
  return problems.length === 0;
}

function saveDurations(files: ScoreFile[]): void {
  const durations = Object.fromEntries(files.map(({ hash, abc }) => [hash, durationMsOf(readVoices(abc))]));
  writeFileSync(
    require.resolve('../server/originals/durations.json'),
    `${JSON.stringify(durations, null, 2)}\n`,
  );
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { render: { type: 'boolean' }, 'save-durations': { type: 'boolean' } },
  });
  const catalogue = readScoreFiles();
  const chosen = positionals.length > 0 ? positionals.map(readScoreFile) : catalogue;
  let failures = 0;
  for (const file of chosen) if (!(await report(file, values.render ?? false))) failures++;

  const others = catalogue.filter((file) => !chosen.some(({ id }) => id === file.id));
  const shared = findSharedMelodies(
    [...chosen, ...others].flatMap(({ id, abc }) =>
      readVoices(abc)
        .slice(0, 1)
        .map((melody) => ({ id, melody })),
    ),
  );
  for (const pair of shared) console.log(`FAIL ${pair}`);
  console.log(`${chosen.length} checked, ${failures} failed, ${shared.length} shared melodies`);
  if (failures + shared.length > 0) process.exitCode = 1;
  else if (values['save-durations']) saveDurations(catalogue);
}

main().catch((error: unknown) => {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
