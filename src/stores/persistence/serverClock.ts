import { updateSettings, useSettings } from './settingsStore';

const leadMs = (): number => useSettings.getState().serverLeadMs ?? 0;

/** Now, on the server's clock as this device knows it. Edits are stamped with it. */
export const serverNow = (): Date => new Date(Date.now() + leadMs());

/** The server read its clock at some time between `askedAt` and now, which bounds its lead on both sides. */
export function noteServerTime(serverTime: string, askedAt: number): void {
  const time = Date.parse(serverTime);
  const serverLeadMs = Math.min(Math.max(leadMs(), time - Date.now()), time - askedAt);
  if (serverLeadMs !== leadMs()) updateSettings({ serverLeadMs });
}
