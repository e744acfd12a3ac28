import { clockText, dateOfDay, dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import type { Moment } from '../../domain/diary/entries';
import { likelyContents } from '../../domain/diary/mealContents';
import { isGuess, type Chances } from '../../domain/foods/contents';
import { sum } from '../../domain/statistics';
import type { DayRange } from '../../domain/summary/dayRange';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { wordContent } from '../diary/wordContents';
import type { Voice } from '../voice';

export const NO_FIGURE = '–';

export const sentences = (...parts: (string | false | null)[]): string[] =>
  parts.filter((part): part is string => Boolean(part));

export const wordFigure = (value: number | null, { number }: Voice): string =>
  value === null ? NO_FIGURE : number(value, 1);

export const wordDay = (day: Day, { date }: Voice): string => date(dateOfDay(day), 'd MMM');

export const wordDays = ({ first, last }: DayRange, voice: Voice): string =>
  [...new Set([first, last])].map((day) => wordDay(day, voice).replace(' ', '\u00a0')).join(' – ');

/** On the clock that the entry was logged on. */
export const wordMoment = (moment: Moment, { date }: Voice): string =>
  `${date(dateOfDay(dayOf(moment)), 'EEE d MMM')}, ${clockText(minuteOfDay(moment))}`;

/** "onion or garlic?, lactose"; empty without any. */
export const wordHeld = (chances: Chances, { t }: Voice): string =>
  likelyContents(chances)
    .map((each) => wordContent(t, each, isGuess(chances[each])))
    .map((content) => content.replace(/^\p{Lu}\p{Ll}/u, (start) => start.toLowerCase()))
    .join(', ');

/** Keeps on the first page the rows that fit in so many lines. `linesOf` estimates a row's height. */
export function withRoomFor(
  lines: number,
  table: Table,
  { t }: Voice,
  linesOf: (row: Row) => number = () => 1,
): Table {
  const heights = table.rows.map(linesOf);
  const shown = heights.filter((_, index) => sum(heights.slice(0, index + 1)) <= lines).length;
  const left = heights.length - shown;
  return left > 0 ? { ...table, overflow: { shown, note: t('summary.overflow', { left }) } } : table;
}
