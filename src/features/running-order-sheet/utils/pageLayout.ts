import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import { joined, type MomentLine, type Sheet, type SheetLine } from './sheet';
import { lineCount, widthEm } from './textWidth';

/** In points, inside the margins: the width of A4 and the height of US Letter. */
const PAGE = { width: 525, height: 720 };
/** What the subtitle, the rules and the padding around the instructions take. */
const FRAME_PT = { width: 36, height: 42 };
export const TITLE_PT = 18;
export const COLUMN_GAP_PT = 16;
export const LINE_HEIGHT = 1.3;
export const HEADING_EM = 1.15;
export const MOMENT_GAP_EM = 0.7;
/** A single column has its times in a margin this wide. */
export const TIME_MARGIN_EM = 9.5;
const BOLD_WIDTH = 1.15;
/** A heading's line, with the space above it and the rule below. */
const HEADING_HEIGHT_EM = MOMENT_GAP_EM + HEADING_EM * LINE_HEIGHT + 0.3;
/** A column never begins among a moment's first songs. */
const SONGS_KEPT_WITH_HEADING = 3;

interface Style {
  fontPt: number;
  columnCount: number;
  /** A song takes one line, and a name too long for it is cut short. */
  clipsNames?: boolean;
}

/** From the easiest to read to the one that holds the most. */
const STYLES: Style[] = [
  ...[11, 10, 9].map((fontPt) => ({ fontPt, columnCount: 1 })),
  ...[9, 8.5, 8, 7.5].map((fontPt) => ({ fontPt, columnCount: 2 })),
  ...[8, 7.5, 7].map((fontPt) => ({ fontPt, columnCount: 2, clipsNames: true })),
  { fontPt: 7, columnCount: 3, clipsNames: true },
];
const MANY_PAGES: Style = { fontPt: 9, columnCount: 1 };

export interface Column {
  /** The moment whose songs run on from the column before. */
  continues?: MomentLine;
  lines: SheetLine[];
}

/** Lines that stay in one column, with their height in ems. */
interface Block extends Column {
  height: number;
}

function heightEm(line: SheetLine, lineEm: number, { clipsNames, columnCount }: Style): number {
  const besideLength = lineEm - widthEm(line.length) - 1;
  if (line.kind === 'song') {
    const { title, artist, remarks } = line;
    const lines = clipsNames
      ? 1 + lineCount(remarks, lineEm - 1)
      : lineCount(joined(title, artist, remarks), besideLength);
    return Math.max(1, lines) * LINE_HEIGHT + (columnCount === 1 ? 0.1 : 0);
  }
  const heading = columnCount > 1 ? `${line.time} ${line.heading}` : line.heading;
  const headingLines = lineCount(heading, besideLength / HEADING_EM / BOLD_WIDTH);
  const moreLines =
    (headingLines - 1) * HEADING_EM + lineCount(line.facts, lineEm) + lineCount(line.note, lineEm);
  return HEADING_HEIGHT_EM + moreLines * LINE_HEIGHT;
}

function blocksOf({ lines, hasTimes }: Sheet, style: Style): Block[] {
  const { columnCount, fontPt } = style;
  const columnPt = (PAGE.width - COLUMN_GAP_PT * (columnCount - 1)) / columnCount;
  const lineEm = columnPt / fontPt - (hasTimes && columnCount === 1 ? TIME_MARGIN_EM : 0);
  const blocks: Block[] = [];
  let moment: MomentLine | undefined;
  let songs = 0;
  for (const line of lines) {
    [moment, songs] = line.kind === 'moment' ? [line, 0] : [moment, songs + 1];
    const [height, last] = [heightEm(line, lineEm, style), blocks.at(-1)];
    if (last && songs > 0 && songs <= SONGS_KEPT_WITH_HEADING) {
      last.lines.push(line);
      last.height += height;
    } else blocks.push({ lines: [line], height, continues: songs > 0 ? moment : undefined });
  }
  return blocks;
}

function fillColumns(blocks: Block[], maxEm: number): Block[] {
  const columns: Block[] = [];
  for (const { lines, height, continues } of blocks) {
    const last = columns.at(-1);
    if (last && last.height + height <= maxEm) {
      last.lines.push(...lines);
      last.height += height;
    } else
      columns.push({ lines: [...lines], continues, height: height + (continues ? HEADING_HEIGHT_EM : 0) });
  }
  return columns;
}

/** The height that the title and the operator's instructions leave. */
function roomPt({ title }: Sheet, { fontPt }: Style): number {
  const titleLines = lineCount(title, PAGE.width / TITLE_PT / BOLD_WIDTH);
  const instructionEm = (PAGE.width - FRAME_PT.width) / fontPt;
  const instructionLines = text.liveMode.lines.reduce(
    (sum, line) => sum + lineCount(line, instructionEm),
    HEADING_EM,
  );
  return PAGE.height - FRAME_PT.height - (titleLines * TITLE_PT + instructionLines * fontPt) * LINE_HEIGHT;
}

/**
 * Picks the largest font that fits the day on one page, in columns as even as possible. The columns are split
 * here, because WebKit prints CSS columns as one. A day too long for a page runs over several, in one column.
 */
export function layOutPage(sheet: Sheet): Style & { columns: Column[] } {
  for (const style of STYLES) {
    const roomEm = roomPt(sheet, style) / style.fontPt;
    if (sheet.lines.length * LINE_HEIGHT > roomEm * style.columnCount) continue;
    const blocks = blocksOf(sheet, style);
    for (let spareEm = Math.floor(roomEm); spareEm >= 0; spareEm--) {
      const columns = fillColumns(blocks, roomEm - spareEm);
      if (columns.length <= style.columnCount && columns.every(({ height }) => height <= roomEm))
        return { ...style, columns };
    }
  }
  return { ...MANY_PAGES, columns: [{ lines: sheet.lines }] };
}
