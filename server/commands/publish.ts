import type { Backend } from '../backend';
import { publishTrack, readNewTrack } from '../services/publishing';
import type { TrackDetails } from '../services/originals';

export async function publish(
  { db, settings }: Backend,
  path: string,
  details: Partial<TrackDetails>,
): Promise<void> {
  const track = await readNewTrack(path, details);
  const { title } = await publishTrack(db, track);
  const where = settings.DATABASE_URL ? 'the database in DATABASE_URL' : settings.DATA_DIR;
  console.log(`Published "${title}" as ${track.id}, in ${where}.`);
  if (!track.streams) console.log('Some devices can preview this kind of file only after downloading it.');
}
