import escape from 'escape-html';
import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import { layOutPage, type Column } from './pageLayout';
import type { Sheet, SheetLine } from './sheet';

/** In a browser this joins the app's own page, so every rule stays inside `.sheet`. */
const STYLE = `
  @page { margin: 12mm }
  .sheet { padding: 0 1pt; color: #000; background: #fff; font-family: -apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif; line-height: 1.3; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  .sheet * { margin: 0; padding: 0 }
  .sheet header { padding-bottom: 5pt; border-bottom: 1.5pt solid; font-size: 10pt }
  .sheet h1 { font-size: 18pt; line-height: 1.2 }
  .sheet h2 { font-size: 1.15em }
  .sheet .columns { display: flex; gap: 7mm }
  .sheet .column { flex: 1; min-width: 0 }
  .sheet .moment { padding-top: 0.9em; break-inside: avoid; break-after: avoid }
  .sheet .line { display: flex; align-items: baseline; break-inside: avoid }
  .sheet .line > :first-child { flex: 1; min-width: 0 }
  .sheet .head { border-bottom: 0.5pt solid; margin-bottom: 0.15em }
  .sheet small { font-size: 0.85em }
  .sheet .time { flex: none; width: 3.4em; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  .sheet small.time { width: 4em }
  .sheet .note { font-style: italic; padding-bottom: 0.2em }
  .sheet .song > :first-child { padding-left: 1em; text-indent: -1em }
  .sheet .column:only-child .song { border-bottom: 0.5pt dotted #999 }
  .sheet footer { margin-top: 10pt; padding: 6pt 8pt; border: 1pt solid; font-size: 9pt; break-inside: avoid }
  .sheet ol { padding-left: 1.4em }
`;

const head = (heading: string): string =>
  `<div class="line head"><h2>${escape(heading)}</h2>` +
  `<small class="time">${text.columns.start}</small><small class="time">${text.columns.length}</small></div>`;

function lineHtml(line: SheetLine): string {
  if (line.kind === 'moment') {
    const note = line.note && `<p class="note">${escape(line.note)}</p>`;
    return `<div class="moment">${head(line.heading)}<p>${escape(line.facts)}</p>${note}</div>`;
  }
  return (
    `<div class="line song"><span>${escape(line.title)}<small>${line.remarks && ` · ${escape(line.remarks)}`}</small></span>` +
    `<span class="time">${line.start}</span><span class="time">${line.length}</span></div>`
  );
}

function columnHtml({ continues, lines }: Column): string {
  const resumed = continues ? `<div class="moment">${head(text.continued(continues.heading))}</div>` : '';
  return `<div class="column">${resumed}${lines.map(lineHtml).join('')}</div>`;
}

export function sheetHtml({ title, subtitle, lines }: Sheet): string {
  const { fontPt, columns } = layOutPage(lines);
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escape(title)}</title>
<style>${STYLE}</style></head><body style="margin: 0"><div class="sheet" style="font-size: ${fontPt}pt">
<header><h1>${escape(title)}</h1><p>${escape(subtitle)}</p></header>
<div class="${columns.length > 1 ? 'columns' : ''}">${columns.map(columnHtml).join('')}</div>
<footer><h2>${text.liveMode.heading}</h2><ol>${text.liveMode.lines.map((line) => `<li>${escape(line)}</li>`).join('')}</ol></footer>
</div></body></html>`;
}
