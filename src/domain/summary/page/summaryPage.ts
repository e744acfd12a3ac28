import type { Row, Table, WordedSummary } from '../wordedSummary';
import { chartMarkup } from './chartMarkup';
import { markup, type Markup } from './markup';

// Black and greys only, and no backgrounds: printers leave those out.
const STYLE = markup`<style>
  * { box-sizing: border-box; margin: 0; }
  body { padding: 0 1px; font: 9pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; background: #fff; -webkit-text-size-adjust: none; }
  header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 1.5pt solid #000; margin-bottom: 3pt; }
  h1 { font-size: 15pt; }
  h2, header p { font-size: 10pt; font-weight: bold; }
  h2 { break-after: avoid; }
  section { margin-top: 9pt; }
  svg { display: block; width: 100%; margin-bottom: 3pt; }
  table { width: 100%; border-collapse: collapse; margin-top: 1pt; }
  th, td { padding: 1pt 6pt 1pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #ccc; }
  th { border-bottom-color: #000; vertical-align: bottom; }
  td { white-space: pre-line; }
  td:last-child, th:last-child { padding-right: 0; }
  tr, .whole { break-inside: avoid; }
  .short { font-size: 10pt; padding: 4pt 7pt; border: 0.75pt solid #000; overflow-wrap: anywhere; }
  .aside, th { font-size: 7.5pt; font-weight: normal; color: #333; }
  .figures { text-align: right; white-space: nowrap; }
  .emphasised { font-weight: bold; }
  .beside { display: flex; justify-content: space-between; }
  .beside section { width: 27%; }
  .beside section:first-child { width: 40%; }
  .named td:first-child, .notes td:last-child, .diary td { overflow-wrap: anywhere; }
  .named td:first-child { width: 56%; }
  .named td + td { white-space: nowrap; }
  .later { break-before: page; }
  .notes td:first-child { width: 34%; overflow-wrap: anywhere; }
  .diary table { table-layout: fixed; }
  .diary th:first-child { width: 11%; }
  .diary th:nth-child(3) { width: 27%; }
  .diary th:last-child { width: 10%; }
  .diary td { font-size: 8pt; padding-top: 2pt; padding-bottom: 2pt; }
</style>`;

function tableMarkup({ title, note, columns, rows }: Table, kind: string = ''): Markup {
  const alignOf = (index: number): string =>
    (columns ? columns[index]?.figures : index > 0) ? 'figures' : '';
  const rowMarkup = ({ cells, detail, emphasised }: Row): Markup =>
    markup`<tr class="${emphasised && 'emphasised'}">${cells.map(
      (cell, index) =>
        markup`<td class="${alignOf(index)}">${cell}${index === 0 && detail && markup` <span class="aside">· ${detail}</span>`}</td>`,
    )}</tr>`;
  const head = columns?.map((column, index) => markup`<th class="${alignOf(index)}">${column.title}</th>`);

  return markup`<section class="${kind}"><h2>${title}</h2>${note && markup`<p class="aside">${note}</p>`}${
    rows.length > 0 &&
    markup`<table>${head && markup`<thead><tr>${head}</tr></thead>`}<tbody>${rows.map(rowMarkup)}</tbody></table>`
  }</section>`;
}

/** One page that gives the picture, then the notes and the diary. It needs no script, font or file. */
export function summaryPage(summary: WordedSummary, diary: Table): string {
  return markup`<!doctype html>
<html lang="${summary.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${summary.title}, ${summary.period}</title>${STYLE}</head>
<body>
<header><h1>${summary.title}</h1><p>${summary.period}</p></header>
<p>${summary.logged}</p>
<section class="short">${summary.inShort.join(' ')}</section>
${chartMarkup(summary.chart)}
${tableMarkup(summary.patterns, 'named')}
<div class="beside whole">${[summary.tolerances, summary.symptoms, summary.stoolForms].map((table) => tableMarkup(table))}</div>
${tableMarkup(summary.highestMeals, 'named whole')}
<section class="aside whole"><p>${summary.method}</p><p>${summary.disclaimer}</p></section>
<div class="later">${summary.notes && tableMarkup(summary.notes, 'notes')}${tableMarkup(diary, 'diary')}</div>
</body>
</html>`.html;
}
