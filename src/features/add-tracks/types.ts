/** The moment that a tab adds tracks to. */
export interface TabProps {
  weddingId: string;
  momentId: string;
}
