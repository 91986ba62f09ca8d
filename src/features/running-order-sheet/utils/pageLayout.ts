import type { MomentLine, SheetLine } from './sheet';

/** What US Letter, the shorter paper, holds: lines to a column, and letters to a line beside a song's times. */
const ONE_COLUMN = { fontPt: 11, lines: 34, letters: 80 };
const TWO_COLUMNS = [
  { fontPt: 9, lines: 49, letters: 44 },
  { fontPt: 8, lines: 55, letters: 51 },
  { fontPt: 7.5, lines: 58, letters: 55 },
];
const MANY_PAGES_FONT_PT = 9;
/** A heading, its facts, and the space above them. */
const MOMENT_LINES = 3;
/** Columns may differ by this many lines to keep a moment whole. */
const WHOLE_MOMENT_LINES = 5;

export interface Column {
  /** The moment whose songs run on from the column before. */
  continues?: MomentLine;
  lines: SheetLine[];
}

function heightOf(lines: SheetLine[], letters: number): number {
  const wrapped = (words: string): number => Math.ceil(words.length / letters);
  return lines.reduce(
    (sum, line) =>
      sum +
      (line.kind === 'moment' ? MOMENT_LINES + wrapped(line.note) : wrapped(`${line.title} ${line.remarks}`)),
    0,
  );
}

function inTwo(lines: SheetLine[], size: typeof ONE_COLUMN): Column[] | undefined {
  let best: { cost: number; columns: Column[] } | undefined;
  for (let at = 1; at < lines.length; at++) {
    const [left, right] = [lines.slice(0, at), lines.slice(at)];
    const isInsideMoment = right[0]?.kind === 'song';
    const height = Math.max(
      heightOf(left, size.letters),
      heightOf(right, size.letters) + (isInsideMoment ? 2 : 0),
    );
    const cost = height + (isInsideMoment ? WHOLE_MOMENT_LINES : 0);
    const strandsHeading = isInsideMoment && left.at(-1)?.kind === 'moment';
    if (height > size.lines || strandsHeading || (best && best.cost <= cost)) continue;
    const continues = isInsideMoment ? left.filter((line) => line.kind === 'moment').at(-1) : undefined;
    best = { cost, columns: [{ lines: left }, { continues, lines: right }] };
  }
  return best?.columns;
}

/**
 * The largest type that keeps the day on one page. The columns are cut here, as WebKit prints CSS columns as one.
 * A day that no page holds runs on in one column.
 */
export function layOutPage(lines: SheetLine[]): { fontPt: number; columns: Column[] } {
  if (heightOf(lines, ONE_COLUMN.letters) <= ONE_COLUMN.lines)
    return { fontPt: ONE_COLUMN.fontPt, columns: [{ lines }] };
  for (const size of TWO_COLUMNS) {
    const columns = lines.length <= 2 * size.lines && inTwo(lines, size);
    if (columns) return { fontPt: size.fontPt, columns };
  }
  return { fontPt: MANY_PAGES_FONT_PT, columns: [{ lines }] };
}
