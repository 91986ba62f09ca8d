import { join } from 'node:path';

import { version } from '../../package.json';
import type { CatalogueRecord } from '../../src/domain/api/api';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';
import type { Score } from '../originals/catalogue';
import { AudioCache } from './audioCache';
import { RenderQueue } from './renderQueue';

export type TrackDetails = Omit<CatalogueRecord, 'id' | 'fileUrl' | 'addedAt'>;

interface Listing {
  id: string;
  addedAt: number;
  fileName: string;
  details: TrackDetails;
}

const fileNameOf = (score: Score) => `${score.id}.mp3`;
/** The name holds the score's hash and our version, so a change to either renders it afresh. */
const renderNameOf = (score: Score) => `${score.id}.${score.hash}.${version}.mp3`;
const RENDER_NAME = /\.[\da-f]{16}\..+\.mp3$/;

/** A score's `addedAt` is when this database first saw it, so that `since` finds the scores that an upgrade adds. */
async function listingsOf(db: Database, scores: Score[]): Promise<Listing[]> {
  const now = Date.now();
  if (scores.length > 0) {
    await db
      .insertInto('score_listings')
      .values(scores.map(({ id }) => ({ id, added_at: now })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const rows = await db.selectFrom('score_listings').selectAll().execute();
  const addedAt = new Map(rows.map((row) => [row.id, row.added_at]));
  return scores.map((score) => {
    const { id, title, durationMs, composer, occasion, ensemble, keywords } = score;
    const details = { title, durationMs, composer, occasion, ensemble, keywords };
    return { id, addedAt: addedAt.get(id) ?? now, fileName: fileNameOf(score), details };
  });
}

/** The catalogue and its audio: the scores in the repository, and the tracks published to the database. */
export class Originals {
  private readonly renders = new RenderQueue();

  private constructor(
    private readonly db: Database,
    private readonly cache: AudioCache,
    readonly scores: Score[],
    private readonly scoreListings: Listing[],
  ) {}

  static async open(db: Database, dataDir: string, scores: Score[]): Promise<Originals> {
    return new Originals(
      db,
      new AudioCache(join(dataDir, 'originals')),
      scores,
      await listingsOf(db, scores),
    );
  }

  async list(since: number, folderUrl: string): Promise<CatalogueRecord[]> {
    const published = await this.db
      .selectFrom('published_tracks')
      .select(['id', 'added_at as addedAt', 'file_name as fileName', 'details'])
      .where('added_at', '>', since)
      .execute();
    return [
      ...this.scoreListings.filter(({ addedAt }) => addedAt > since),
      ...published.map((row): Listing => ({ ...row, details: JSON.parse(row.details) })),
    ]
      .sort((a, b) => a.addedAt - b.addedAt)
      .map(({ id, addedAt, fileName, details }) => ({
        id,
        ...details,
        fileUrl: `${folderUrl}/${fileName}`,
        addedAt: new Date(addedAt).toISOString(),
      }));
  }

  renderedPath(score: Score): Promise<string> {
    return this.cache.pathOf(renderNameOf(score), () => this.renders.render(score.path));
  }

  /**
   * Deletes outdated renders, then renders the missing ones. It queues one at a time, so a request never waits
   * behind them all.
   */
  async renderAhead(onFailure: (error: unknown) => void): Promise<void> {
    const current = this.scores.map(renderNameOf);
    await this.cache
      .removeWhere((name) => RENDER_NAME.test(name) && !current.includes(name))
      .catch(onFailure);
    for (const score of this.scores) {
      if (this.renders.isStopped) return;
      await this.renderedPath(score).catch((error: unknown) => this.renders.isStopped || onFailure(error));
    }
  }

  /** `fileName` comes from the request, so it is used as a path only after it is found in the catalogue. */
  async audioPath(fileName: string): Promise<string> {
    const score = this.scores.find((candidate) => fileNameOf(candidate) === fileName);
    if (score) return this.renderedPath(score);

    const track = this.db.selectFrom('published_tracks').where('file_name', '=', fileName);
    const isPublished = /^[\w.-]+$/.test(fileName) && (await track.select('id').executeTakeFirst());
    if (!isPublished) throw new ApiError('not_found', 'The catalogue has no such track.');
    return this.cache.pathOf(
      fileName,
      async () => (await track.select('audio').executeTakeFirstOrThrow()).audio,
    );
  }

  async withdraw(publishedId: string): Promise<void> {
    await this.db.deleteFrom('published_tracks').where('id', '=', publishedId).execute();
    await this.cache.removeWhere((name) => name.startsWith(`${publishedId}.`));
  }

  stopRendering(): void {
    this.renders.stop();
  }
}
