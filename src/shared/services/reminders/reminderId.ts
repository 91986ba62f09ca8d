import type { Reminder } from './types';

export const reminderId = ({ weddingId, kind, fireAt }: Omit<Reminder, 'id' | 'title' | 'body'>): string =>
  `${weddingId ?? 'all'}/${kind}/${fireAt.getTime()}`;
