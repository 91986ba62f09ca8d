import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import type { Sheet, SheetLine } from './sheet';

function textOf(line: SheetLine): string[] {
  if (line.kind === 'moment') return ['', ...[line.heading, line.facts, line.note].filter(Boolean)];
  const names = [line.title, line.remarks].filter(Boolean).join(' · ');
  return [`- ${names} (${text.song.times(line.start, line.length)})`];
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
