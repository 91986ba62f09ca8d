import { updateSettings, useSettings } from './settingsStore';

const offsetMs = (): number => useSettings.getState().serverLeadMs ?? 0;

/** Now, on the server's clock as this device knows it. Edits are stamped with it. */
export const serverNow = (): Date => new Date(Date.now() + offsetMs());

/**
 * The server read its clock between `askedAt` and now, which gives a range for the offset between the two clocks.
 * The stored offset changes only if it is outside that range.
 */
export function updateClockOffset(serverTime: string, askedAt: number): void {
  const time = Date.parse(serverTime);
  const serverLeadMs = Math.min(Math.max(offsetMs(), time - Date.now()), time - askedAt);
  if (serverLeadMs !== offsetMs()) updateSettings({ serverLeadMs });
}
