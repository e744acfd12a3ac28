import { datedIndexes, type ChartPanel, type WordedChart } from '../../insights/wordedChart';
import { markup, type Markup } from './markup';

const WIDTH = 680;
const LEFT = 22;
const RIGHT = 14;
const TOP = 6;
const DATES_HEIGHT = 16;
const MOST_DATES = 14;
const HEIGHTS = { gut: 72, stress: 36 };

const centreOf = (index: number, dayCount: number): number =>
  LEFT + ((index + 0.5) * (WIDTH - LEFT - RIGHT)) / dayCount;

/** A bar for each logged day. It hangs a little below the axis, so that a day at 0 differs from a gap. */
function panelSvg({ measure, values, axisTop, description }: ChartPanel, dates: readonly string[]): Markup {
  const height = HEIGHTS[measure === 'stress' ? 'stress' : 'gut'];
  const yOf = (value: number): number => TOP + height * (1 - value / axisTop);
  const barWidth = (0.66 * (WIDTH - LEFT - RIGHT)) / values.length;

  const rules = [0, axisTop / 2, axisTop].map(
    (value) =>
      markup`<path d="M${LEFT} ${yOf(value)}H${WIDTH - RIGHT}" stroke="#bbb" stroke-width="0.5"/><text x="${LEFT - 5}" y="${yOf(value) + 3}" text-anchor="end">${value}</text>`,
  );
  const bars = values.map(
    (value, index) =>
      value !== null &&
      markup`<rect x="${(centreOf(index, values.length) - barWidth / 2).toFixed(1)}" y="${yOf(value).toFixed(1)}" width="${barWidth.toFixed(1)}" height="${(yOf(0) - yOf(value) + 1.5).toFixed(1)}" fill="${measure === 'symptoms' ? '#333' : '#888'}"/>`,
  );
  const labels = datedIndexes(dates.length, MOST_DATES).map(
    (index) =>
      markup`<text x="${centreOf(index, dates.length).toFixed(1)}" y="${yOf(0) + 13}" text-anchor="middle">${dates[index]}</text>`,
  );
  return markup`<svg role="img" aria-label="${description}" viewBox="0 0 ${WIDTH} ${TOP + height + DATES_HEIGHT}" font-size="9.5">${rules}${bars}${labels}</svg>`;
}

export function chartMarkup({ panels, dates, explanation }: WordedChart): Markup {
  const drawn = panels.map(
    (panel) =>
      markup`<h2>${panel.title} <span class="aside">${panel.overview ? panel.scale : panel.description}</span></h2>${panel.overview && panelSvg(panel, dates)}`,
  );
  return markup`<section class="whole">${drawn}<p class="aside">${explanation}</p></section>`;
}
