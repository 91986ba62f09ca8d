import { editTimeOf, type WeddingRecord } from '../../domain/merge/stamps';

/** A smaller difference may be the reply's time on the line. */
const TRUSTED_WITHIN_MS = 5000;

/** Tells when a record was edited, on the server's clock. */
export type EditClock = (record: WeddingRecord) => number;

/** For this device's edits, from the time that the server has just given. None was made in the future. */
export function ourEditClock(serverNow: string): EditClock {
  const measured = Date.parse(serverNow) - Date.now();
  const offset = Math.abs(measured) > TRUSTED_WITHIN_MS ? measured : 0;
  return (record) => Math.min(editTimeOf(record), Date.now()) + offset;
}

/** For the server's copy. No edit was made after it arrived, whatever a device that has not updated says. */
export const theirEditClock =
  (revision: string): EditClock =>
  (record) =>
    Math.min(editTimeOf(record), Date.parse(revision));
