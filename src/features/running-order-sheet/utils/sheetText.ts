import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import { joined, type Sheet, type SheetLine } from './sheet';

function textOf(line: SheetLine): string[] {
  const length = line.length && ` (${line.length})`;
  if (line.kind === 'song') return [`- ${joined(line.title, line.artist, line.remarks)}${length}`];
  return ['', ...[joined(line.time, line.heading) + length, line.facts, line.note].filter(Boolean)];
}

export const sheetText = ({ title, subtitle, lines }: Sheet): string =>
  [
    title,
    subtitle,
    ...lines.flatMap(textOf),
    '',
    text.liveMode.heading,
    ...text.liveMode.lines.map((line, index) => `${index + 1}. ${line}`),
  ].join('\n');
