import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { SCORES_FOLDER } from '../paths';
import knownDurations from './durations.json';
import { byPopularity, keywordsOf } from './keywords';
import { readVoices } from './readVoices';
import { readHeader, type ScoreHeader } from './scoreHeader';
import { durationMsOf } from './timing';

export interface Score extends ScoreHeader {
  id: string;
  /** The length of the rendered file, tail included. */
  durationMs: number;
  /** Extra search terms. */
  keywords: string;
  path: string;
  /** Changes whenever the score's text does. */
  hash: string;
}

export interface ScoreFile {
  id: string;
  path: string;
  abc: string;
  hash: string;
}

/** Durations by score hash, cached to save parsing at start-up. A score that is not listed is parsed instead. */
const durations: Record<string, number> = knownDurations;

export function readScoreFile(path: string): ScoreFile {
  const abc = readFileSync(path, 'utf8').replaceAll('\r\n', '\n');
  const hash = createHash('sha256').update(abc).digest('hex').slice(0, 16);
  return { id: basename(path, '.abc'), path, abc, hash };
}

export function readScoreFiles(folder = SCORES_FOLDER): ScoreFile[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.abc'))
    .sort()
    .map((name) => readScoreFile(join(folder, name)));
}

/** The best known come first. */
export function listScores(folder = SCORES_FOLDER): Score[] {
  const scores = readScoreFiles(folder).map(({ abc, ...file }) => {
    try {
      return {
        ...file,
        ...readHeader(abc),
        keywords: keywordsOf(file.id, abc),
        durationMs: durations[file.hash] ?? durationMsOf(readVoices(abc)),
      };
    } catch (cause) {
      throw new Error(`Cannot read the score ${file.path}: ${String(cause)}`, { cause });
    }
  });
  return scores.sort(byPopularity);
}
