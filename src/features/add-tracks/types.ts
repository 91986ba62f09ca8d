/** Where a tab puts the music that is chosen. */
export interface TabProps {
  weddingId: string;
  momentId: string;
  /** The tracks that one song is to replace. Without them, songs are added to the moment. */
  replacedIds?: string[];
}
