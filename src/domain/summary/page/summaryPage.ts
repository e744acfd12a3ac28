import type { Row, Table, WordedSummary } from '../wordedSummary';
import { chartMarkup, legendMarkup } from './chartMarkup';
import { markup, type Markup } from './markup';

const MOST_IN_LEGEND = 7;

// Black and greys only, and no backgrounds: printers leave those out. Sizes are in rem, so that iOS can scale them all.
const STYLE = markup`<style>
  html { font-size: 10pt; }
  * { box-sizing: border-box; margin: 0; }
  body { padding: 0 1px; font: 0.9rem/1.2 Helvetica, Arial, Roboto, sans-serif; color: #000; background: #fff; -webkit-text-size-adjust: none; }
  header, .byline { display: flex; justify-content: space-between; align-items: baseline; }
  header { border-bottom: 0.15rem solid #000; }
  h1 { font-size: 1.4rem; }
  h2, header p { font-size: 0.95rem; font-weight: bold; }
  h2 { break-after: avoid; }
  section { margin-top: 0.7rem; }
  svg { display: block; width: 100%; }
  table { width: 100%; border-collapse: collapse; font-size: 0.8rem; }
  th, td { padding: 0.1rem 0.6rem 0.1rem 0; text-align: left; vertical-align: top; border-bottom: 0.05rem solid #ccc; }
  th { border-bottom-color: #000; vertical-align: bottom; }
  td { white-space: pre-line; }
  td:last-child, th:last-child { padding-right: 0; }
  tr, .whole { break-inside: avoid; }
  .byline { margin-top: 0.9rem; }
  .name { width: 38%; border-bottom: 0.05rem solid #000; }
  .short { padding: 0.4rem 0.7rem; border: 0.075rem solid #000; overflow-wrap: anywhere; }
  .short .emphasised { font-size: 1rem; }
  .aside, th { font-size: 0.75rem; font-weight: normal; color: #333; }
  .mark { white-space: nowrap; margin-right: 0.5rem; }
  .figures { text-align: right; }
  td.figures { white-space: nowrap; }
  .emphasised { font-weight: bold; }
  .beside { display: flex; justify-content: space-between; }
  .beside section { width: 53%; }
  .beside .parts { width: 44%; }
  .parts td:first-child, .patterns td, .patterns th { white-space: nowrap; }
  .tests td:first-child { width: 46%; }
  td .aside { margin-left: 0.3rem; }
  .phases td:last-child { font-weight: bold; }
  .challenges table { table-layout: fixed; overflow-wrap: anywhere; }
  .challenges th:nth-child(2) { width: 29%; }
  .challenges th:last-child { width: 38%; }
  .tests td .aside, .challenges td .aside, .across td .aside { white-space: nowrap; }
  .patterns td:first-child { width: 100%; max-width: 0; overflow: hidden; text-overflow: ellipsis; }
  .peaks td:first-child { width: 1%; white-space: nowrap; }
  .peaks td:last-child, .notes td, .diary td { overflow-wrap: anywhere; }
  .peaks td:nth-child(2) { width: 1%; }
  .remedies table { table-layout: fixed; }
  .remedies td { overflow-wrap: anywhere; }
  .remedies th:first-child { width: 22%; }
  .remedies th:nth-child(2) { width: 28%; }
  .across tbody { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); column-gap: 1rem; }
  .across tr { display: flex; }
  .across td:first-child { flex: 1; }
  .later { break-before: page; }
  .notes td:first-child { width: 34%; }
  .diary table { table-layout: fixed; }
  .diary th:first-child { width: 10%; }
  .diary th:nth-child(3) { width: 23%; }
  .diary th:last-child { width: 13%; }
  .diary td { padding-top: 0.2rem; padding-bottom: 0.2rem; }
</style>`;

function tableMarkup({ title, note, columns, rows }: Table, kind: string): Markup {
  const alignOf = (index: number): string =>
    (columns ? columns[index]?.figures : index > 0) ? 'figures' : '';
  const rowMarkup = ({ cells, detail, emphasised }: Row): Markup =>
    markup`<tr class="${emphasised && 'emphasised'}">${cells.map(
      (cell, index) =>
        markup`<td class="${alignOf(index)}">${cell}${index === 0 && detail && markup` <span class="aside">${detail}</span>`}</td>`,
    )}</tr>`;
  const head = columns?.map((column, index) => markup`<th class="${alignOf(index)}">${column.title}</th>`);

  return markup`<section class="${kind}"><h2>${title} <span class="aside">${note}</span></h2>${
    rows.length > 0 &&
    markup`<table>${head && markup`<thead><tr>${head}</tr></thead>`}<tbody>${rows.map(rowMarkup)}</tbody></table>`
  }</section>`;
}

function startOf(table: Table): Table {
  const { note = '', rows, overflow } = table;
  if (!overflow) return table;
  const { shown } = overflow;
  return { ...table, note: `${shown > 0 ? note : ''} ${overflow.note}`, rows: rows.slice(0, shown) };
}

const restOf = (table: Table | null, kind: string): Markup | undefined =>
  table?.overflow && tableMarkup({ ...table, rows: table.rows.slice(table.overflow.shown) }, kind);

/** One page that gives the picture, then the notes and the diary. It needs no script, font or file. */
export function summaryPage(summary: WordedSummary, diary: Table): string {
  const { phases, tests, patterns, remedyTable, tolerances, peaks, chart } = summary;
  const legend = legendMarkup(chart);
  const legendFits = chart.marks.length <= MOST_IN_LEGEND;
  // The tolerances stand beside the change, unless there are tests to put there.
  const besideChange = tests ? tableMarkup(startOf(tests), 'tests') : tableMarkup(startOf(tolerances), '');
  const testsKind = phases ? 'challenges' : 'tests';
  const course = phases
    ? markup`${tableMarkup(phases, 'phases whole')}${tests && tableMarkup(startOf(tests), testsKind)}`
    : markup`<div class="beside whole">${tableMarkup(summary.parts, 'parts')}${besideChange}</div>`;
  return markup`<!doctype html>
<html lang="${summary.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${summary.title}, ${summary.period}</title>${STYLE}</head>
<body>
<header><h1>${summary.title}</h1><p>${summary.period}</p></header>
<div class="byline"><p class="name">${summary.name}:</p><p class="aside">${summary.logged}</p></div>
<section class="short"><p class="emphasised">${summary.lead}</p>${summary.inShort.map((line) => markup`<p>${line}</p>`)}</section>
${course}
${remedyTable && tableMarkup(startOf(remedyTable), 'remedies whole')}
${chartMarkup(chart, legendFits ? legend : markup`<p class="aside">${summary.legendBehind}</p>`)}
${tableMarkup(startOf(patterns), 'patterns')}
${tableMarkup(startOf(peaks), 'peaks whole')}
${(tests ?? phases) && tableMarkup(startOf(tolerances), 'across whole')}
<section class="aside whole">${summary.method} ${summary.disclaimer}</section>
<div class="later">${!legendFits && legend}${restOf(tests, testsKind)}${restOf(patterns, 'patterns')}${restOf(remedyTable, 'remedies')}${restOf(peaks, 'peaks')}${restOf(tolerances, 'across')}${summary.notes && tableMarkup(summary.notes, 'notes')}${tableMarkup(diary, 'diary')}</div>
</body>
</html>`.html;
}
