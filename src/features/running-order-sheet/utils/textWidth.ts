/** Chinese, Japanese and Korean, where a line may break after any character. */
const FULL_WIDTH = '\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffef';
const WORDS = new RegExp(`[${FULL_WIDTH}] *|[^ ${FULL_WIDTH}]+ *`, 'g');

/** Widths in ems, from the widest of the usual fonts, since a phone's print dialog cannot be asked to measure. */
const WIDTHS: [RegExp, number][] = [
  [/[ijl.,:;'’|·IJ\s]/, 0.32],
  [/[ftr!()/-]/, 0.41],
  [/[mwMW@%]/, 0.98],
  [/[a-z\d]/, 0.62],
  [new RegExp(`[${FULL_WIDTH}]`), 1.02],
  [/[\u2190-\u2bff\u{10000}-\u{10ffff}]/u, 1.3],
];
const OTHER_WIDTH = 0.74;

export const widthEm = (text: string): number =>
  [...text].reduce(
    (sum, letter) => sum + (WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH),
    0,
  );

/** How many lines the text wraps to. */
export function lineCount(text: string, lineEm: number): number {
  let [lines, used] = [0, Infinity];
  for (const word of text.match(WORDS) ?? []) {
    const width = widthEm(word);
    if (used + width <= lineEm) used += width;
    else [lines, used] = [lines + Math.ceil(width / lineEm), width % lineEm];
  }
  return lines;
}
