import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { wavTone, type Tone, type ToneFile } from './tones';

const ENCODINGS = {
  mp3: { extension: 'mp3', mimeType: 'audio/mpeg', options: ['-b:a', '320k'] },
  variableMp3: { extension: 'mp3', mimeType: 'audio/mpeg', options: ['-q:a', '0'] },
  aac: { extension: 'm4a', mimeType: 'audio/mp4', options: ['-b:a', '256k'] },
};

export type Encoding = keyof typeof ENCODINGS;

/** By ffmpeg, which notes its encoder's padding in the file, as a shop's or a ripper's files do. */
export function encodedTone(tone: Tone, encoding: Encoding): ToneFile {
  const { extension, mimeType, options } = ENCODINGS[encoding];
  const folder = mkdtempSync(join(tmpdir(), 'wedding-tone-'));
  const path = join(folder, `tone.${extension}`);
  try {
    execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...options, path], { input: wavTone(tone).buffer });
    return { name: `${tone.title}.${extension}`, mimeType, buffer: readFileSync(path) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
