import type { Backend } from '../backend';
import { publishTrack, readNewTrack } from '../services/publishing';
import type { TrackDetails } from '../services/originals';

export async function publish(
  { db, settings }: Backend,
  path: string,
  details: Partial<TrackDetails>,
): Promise<void> {
  const track = await readNewTrack(path, details);
  await publishTrack(db, track);
  const where = settings.DATABASE_URL ? 'the database in DATABASE_URL' : settings.DATA_DIR;
  console.log(`Published "${track.details.title}" as ${track.id}, in ${where}.`);
}
