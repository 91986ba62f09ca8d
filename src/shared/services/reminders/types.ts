import type { ReminderKind } from '../../../domain/reminders/reminders';

export interface ReminderWords {
  title: string;
  body: string;
}

export interface Reminder extends ReminderWords {
  id: string;
  /** Null for the Pro summary, which covers them all. */
  weddingId: string | null;
  kind: ReminderKind;
  fireAt: Date;
}

/** `listOnly`: reminders are kept and listed, but nothing here can deliver them. */
export type ReminderPermission = 'granted' | 'askable' | 'blocked' | 'listOnly';

interface ReminderHandlers {
  onTap: (weddingId: string | null) => void;
  /** Whether a reminder that arrives while the app is open may show its banner. */
  canInterrupt: () => boolean;
}

export interface Reminders {
  schedule(kind: ReminderKind, fireAt: Date, weddingId: string | null, words: ReminderWords): Promise<void>;
  /** Cancels a wedding's pending reminders, or the Pro summaries for null. */
  cancel(weddingId: string | null): Promise<void>;
  pending(): Promise<Reminder[]>;
  permission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  /** Returns the function that stops listening. */
  listen(handlers: ReminderHandlers): () => void;
  /** Has the system run `check` in the background. It must be called while the bundle loads. */
  checkDaily(check: () => Promise<void>): Promise<void>;
}
