const UNITS = ['KB', 'MB', 'GB'];

export function formatBytes(bytes: number): string {
  const power = Math.min(UNITS.length, Math.max(1, Math.floor(Math.log2(Math.max(1, bytes)) / 10)));
  const size = bytes / 1024 ** power;
  return `${Number(size.toFixed(power > 1 && size < 100 ? 1 : 0))} ${UNITS[power - 1]}`;
}
