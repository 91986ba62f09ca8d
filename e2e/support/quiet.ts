import { SAMPLE_RATE, toDbfs, type Recording } from './sound';

/** How loud a silence is, and the longest run of zeros that a 16-bit speaker would get in it. */
export function measureQuiet({ samples }: Recording): { peakDbfs: number; longestZerosMs: number } {
  let [peak, zeros, mostZeros] = [0, 0, 0];
  for (const sample of samples) {
    peak = Math.max(peak, Math.abs(sample));
    zeros = Math.trunc(sample * 32768) === 0 ? zeros + 1 : 0;
    mostZeros = Math.max(mostZeros, zeros);
  }
  return { peakDbfs: toDbfs(peak), longestZerosMs: (mostZeros / SAMPLE_RATE) * 1000 };
}
