import escape from 'escape-html';
import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import {
  COLUMN_GAP_PT,
  HEADING_EM,
  layOutPage,
  LINE_HEIGHT,
  MOMENT_GAP_EM,
  TIME_MARGIN_EM,
  TITLE_PT,
  type Column,
} from './pageLayout';
import type { MomentLine, Sheet, SheetLine } from './sheet';

/** In a browser this is added to the app's own page, so every rule is scoped to `.sheet`. */
const STYLE = `
  @page { margin: 12mm }
  .sheet { padding: 0 1pt; color: #000; background: #fff; font-family: -apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif; line-height: ${LINE_HEIGHT}; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  .sheet * { margin: 0; padding: 0 }
  .sheet header { padding-bottom: 5pt; border-bottom: 1.5pt solid; font-size: 10pt }
  .sheet h1 { font-size: ${TITLE_PT}pt }
  .sheet h2 { font-size: ${HEADING_EM}em }
  .sheet small { font-size: 0.9em; line-height: 1 }
  .sheet .columns { display: flex; gap: ${COLUMN_GAP_PT}pt }
  .sheet .column, .sheet .name { flex: 1; min-width: 0 }
  .sheet .moment { padding-top: ${MOMENT_GAP_EM}em; break-inside: avoid; break-after: avoid }
  .sheet .line { display: flex; align-items: baseline; break-inside: avoid }
  .sheet .head { border-bottom: 0.5pt solid; margin-bottom: 0.15em }
  .sheet .time { display: inline-block; font-size: ${1 / HEADING_EM}em; padding-right: 0.6em; box-sizing: border-box; white-space: nowrap }
  .sheet .length { padding-left: 0.6em; white-space: nowrap; font-variant-numeric: tabular-nums }
  .sheet .facts { color: #444 }
  .sheet .note { font-style: italic }
  .sheet .song .name { padding-left: 1em; text-indent: -1em }
  .sheet .column:only-child .song { border-bottom: 0.5pt dotted #999 }
  .sheet .timed { padding-left: ${TIME_MARGIN_EM}em }
  .sheet .timed .time { width: ${TIME_MARGIN_EM}em; margin-left: -${TIME_MARGIN_EM}em; text-align: right }
  .sheet .clipped .name { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .sheet .remarks { padding-left: 1em }
  .sheet footer { margin-top: 10pt; padding: 5pt 8pt; border: 1pt solid; break-inside: avoid }
  .sheet ol { padding-left: 1.6em }
`;

const tag = (name: string, className: string, words: string): string =>
  words && `<${name} class="${className}">${escape(words)}</${name}>`;

const momentHtml = ({ time, heading, length, facts, note }: MomentLine): string =>
  `<div class="moment"><div class="line head"><h2 class="name">${tag('span', 'time', time)}${escape(heading)}</h2>` +
  `${tag('span', 'length', length)}</div>${tag('p', 'facts', facts)}${tag('p', 'note', note)}</div>`;

function lineHtml(line: SheetLine, clipsNames: boolean): string {
  if (line.kind === 'moment') return momentHtml(line);
  const { title, artist, remarks, length } = line;
  const aside = (words: string): string => words && `<small> · ${escape(words)}</small>`;
  const song = (className: string, names: string): string =>
    `<div class="line song ${className}"><span class="name">${names}</span>${tag('small', 'length', length)}</div>`;
  // Where names are clipped, remarks such as a start time get their own line, so that they are never cut off.
  return clipsNames
    ? song('clipped', escape(title) + aside(artist)) + tag('p', 'remarks', remarks)
    : song('', escape(title) + aside(artist) + aside(remarks));
}

function columnHtml({ continues, lines }: Column, clipsNames: boolean): string {
  const resumed = continues
    ? `<div class="moment line head clipped">${tag('h2', 'name', text.continued(continues.heading))}</div>`
    : '';
  return `<div class="column">${resumed}${lines.map((line) => lineHtml(line, clipsNames)).join('')}</div>`;
}

export function sheetHtml(sheet: Sheet): string {
  const { title, subtitle, hasTimes } = sheet;
  const { fontPt, columns, clipsNames = false } = layOutPage(sheet);
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escape(title)}</title>
<style>${STYLE}</style></head><body style="margin: 0"><div class="sheet" style="font-size: ${fontPt}pt">
<header><h1>${escape(title)}</h1><p>${escape(subtitle)}</p></header>
<div class="${columns.length > 1 ? 'columns' : hasTimes ? 'timed' : ''}">${columns.map((column) => columnHtml(column, clipsNames)).join('')}</div>
<footer><h2>${text.liveMode.heading}</h2><ol>${text.liveMode.lines.map((line) => `<li>${escape(line)}</li>`).join('')}</ol></footer>
</div></body></html>`;
}
