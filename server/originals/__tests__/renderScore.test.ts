import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listScores } from '../catalogue';
import { checkSound, decodeMp3 } from '../checks/checkSound';
import { renderScore } from '../renderScore';
import { makeScore } from './makeScore';

const folder = mkdtempSync(join(tmpdir(), 'scores-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a render has its listed length and the asked bit rate, and neither clips nor drops out', async () => {
  const abc = makeScore('CE [Q:1/4=120]Gc |', 'C,4 |');
  writeFileSync(join(folder, 'trial.abc'), abc);
  const [listed] = listScores(folder);
  expect(listed).toMatchObject({ id: 'trial', title: 'Trial', occasion: 'prelude', durationMs: 6000 });

  const mp3 = await renderScore(abc, 128);
  expect(checkSound(await decodeMp3(mp3), listed.durationMs).problems).toEqual([]);
  expect((mp3.length * 8) / listed.durationMs / 128).toBeCloseTo(1, 1);
});

test('listing names a score that cannot be read', () => {
  writeFileSync(join(folder, 'trial.abc'), makeScore().replace('G:prelude', 'G:lunch'));
  expect(() => listScores(folder)).toThrow(/trial\.abc.*G: must be one of/);
});
