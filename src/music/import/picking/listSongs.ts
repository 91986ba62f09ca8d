import { LIMITS } from '../../../domain/wedding/limits';
import { files } from '../../../shared/services/files';
import { AUDIO_EXTENSION } from '../metadata/names';
import { ImportError, refuseAsNotLoaded, Refusal } from '../refusal';
import type { IncomingFile, SongFile } from '../types';

/** Unsupported music is listed too, so that the user is told that it was refused. */
const OTHER_MUSIC = /\.(flac|og[ga]|opus|wma|m4p|caf|zip)$/i;
/** The "._" metadata files that macOS adds to a zip. */
const MAC_ATTRIBUTES = /(^|[\\/])\._/;

async function songsIn(file: IncomingFile): Promise<SongFile[]> {
  // A file that is named as audio is not checked for being a zip, since Android would have to copy it first.
  if (AUDIO_EXTENSION.test(file.name)) return [file];
  const { readZip, startsAsZip } = await import('../../../shared/services/zip/readZip').catch(
    refuseAsNotLoaded,
  );
  const source = await files.openOutsideBytes(file).catch(() => null);
  if (!source || !(await startsAsZip(source))) return [file];
  const entries = await readZip(source).catch(() => Promise.reject(new Refusal('cutOff')));
  const songs = entries.filter(
    ({ name }) => (AUDIO_EXTENSION.test(name) || OTHER_MUSIC.test(name)) && !MAC_ATTRIBUTES.test(name),
  );
  if (songs.length === 0) throw new Refusal('noSongs');
  if (songs.length > LIMITS.tracks) throw new Refusal('tooManySongs', LIMITS.tracks.toLocaleString('en'));
  if (songs.some(({ isReadable }) => !isReadable)) throw new Refusal('lockedZip');
  return songs.map((zipped) => {
    const folders = zipped.name.split(/[\\/]/);
    return { name: folders.pop() ?? '', folder: [file.name, ...folders].join('/'), zipped };
  });
}

/** Expands each picked zip into its songs, without unpacking them. `failures` says why any zip could not be opened. */
export async function listSongs(picked: IncomingFile[]): Promise<{ songs: SongFile[]; failures: string[] }> {
  const songs: SongFile[] = [];
  const failures: string[] = [];
  for (const file of picked) {
    try {
      songs.push(...(await songsIn(file)));
    } catch (error) {
      failures.push(new ImportError(file.name, error).message);
    }
  }
  return { songs, failures };
}
