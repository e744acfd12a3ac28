import { datedIndexes, type ChartPanel, type WordedChart } from '../../insights/wordedChart';
import { markup, type Markup } from './markup';

const WIDTH = 680;
const LEFT = 22;
const RIGHT = 14;
const LINE = 13;
const MARKS_HEIGHT = 20;
const MOST_DATES = 14;
const HEIGHTS = { gut: 60, stress: 22 };

/** The left edge of a day. */
const xOf = (index: number, dayCount: number): number =>
  Math.round((LEFT + (index * (WIDTH - LEFT - RIGHT)) / dayCount) * 10) / 10;

/** A dashed line at a day, and a bracket over a span. Their letters stand at two heights, so that they never meet. */
function marksSvg({ marks, dates }: WordedChart, bottom: number): Markup[] {
  return marks.map(({ from, to, letter }) => {
    const [left, right] = [xOf(from, dates.length), xOf(to + 1, dates.length)];
    const top = to > from ? MARKS_HEIGHT - 2 : MARKS_HEIGHT / 2;
    const outline = `M${left} ${bottom}V${top}${to > from ? `H${right}V${bottom}` : ''}`;
    return markup`<path d="${outline}" fill="none" stroke="#000" stroke-width="0.7" stroke-dasharray="2 1.5"/><text x="${to > from ? (left + right) / 2 : left}" y="${top - 2}" text-anchor="middle" font-weight="bold">${letter}</text>`;
  });
}

/** A bar for each logged day. It hangs a little below the axis, so that a day at 0 differs from a gap. */
function panelSvg({ measure, values, axisTop, description }: ChartPanel, chart: WordedChart): Markup {
  const isMain = measure !== 'stress';
  const height = isMain ? HEIGHTS.gut : HEIGHTS.stress;
  const top = isMain && chart.marks.length > 0 ? MARKS_HEIGHT : LINE / 2;
  const yOf = (value: number): number => top + height * (1 - value / axisTop);
  const barWidth = (0.66 * (WIDTH - LEFT - RIGHT)) / values.length;

  const rules = (isMain ? [0, axisTop / 2, axisTop] : [0, axisTop]).map(
    (value) =>
      markup`<path d="M${LEFT} ${yOf(value)}H${WIDTH - RIGHT}" stroke="#bbb" stroke-width="0.5"/><text x="${LEFT - 5}" y="${yOf(value) + 3}" text-anchor="end">${value}</text>`,
  );
  const bars = values.map(
    (value, index) =>
      value !== null &&
      markup`<rect x="${xOf(index + 0.17, values.length)}" y="${yOf(value).toFixed(1)}" width="${barWidth.toFixed(1)}" height="${(yOf(0) - yOf(value) + 1.5).toFixed(1)}" fill="${isMain ? '#333' : '#888'}"/>`,
  );
  // The panels share their days, so the dates stand once.
  const isDated = isMain || !chart.panels[0]?.overview;
  const dates = (isDated ? datedIndexes(values.length, MOST_DATES) : []).map(
    (index) =>
      markup`<text x="${xOf(index + 0.5, values.length)}" y="${yOf(0) + LINE}" text-anchor="middle">${chart.dates[index]}</text>`,
  );
  return markup`<svg role="img" aria-label="${description}" viewBox="0 0 ${WIDTH} ${yOf(0) + (isDated ? LINE : 0) + 4}" font-size="9.5">${rules}${bars}${isMain && marksSvg(chart, yOf(0))}${dates}</svg>`;
}

export const legendMarkup = ({ marks }: WordedChart): Markup =>
  markup`<p class="aside">${marks.map(({ letter, text }) => markup`<span class="mark"><strong>${letter}</strong> ${text}</span> `)}</p>`;

export function chartMarkup(chart: WordedChart, legend: Markup): Markup {
  const drawn = chart.panels.map(
    (panel, index) =>
      markup`<h2>${panel.title} <span class="aside">${panel.overview ? panel.scale : panel.description}</span></h2>${
        panel.overview && markup`${panelSvg(panel, chart)}${index === 0 && legend}`
      }`,
  );
  return markup`<section class="whole">${drawn}</section>`;
}
