import type { Backend } from '../backend';
import type { TrackDetails } from '../services/originals';

export async function unpublish({ db, originals }: Backend, idOrTitle: string): Promise<void> {
  const rows = await db
    .selectFrom('published_tracks')
    .select(['id', 'details'])
    .orderBy('added_at')
    .execute();
  const tracks = rows.map(({ id, details }) => ({ id, title: (JSON.parse(details) as TrackDetails).title }));
  const isMeant = ({ id, title }: { id: string; title: string }) =>
    [id, title].includes(idOrTitle.normalize());
  const listOf = (listed: typeof tracks) => listed.map(({ id, title }) => `\n  ${id}  ${title}`).join('');

  const meant = tracks.filter(isMeant);
  const [track] = meant;
  if (meant.length > 1) throw new Error(`Several tracks have that title. Give one's id:${listOf(meant)}`);
  if (!track && originals.scores.some(isMeant))
    throw new Error(`"${idOrTitle}" is built in. Only a published track can be withdrawn.`);
  if (!track)
    throw new Error(`"${idOrTitle}" is not among the published tracks:${listOf(tracks) || ' none.'}`);
  await originals.withdraw(track.id);
  console.log(`Withdrew "${track.title}" (${track.id}). Devices that have downloaded it keep their copy.`);
}
