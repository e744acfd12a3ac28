import { clockText, dateOfDay, dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import { likelyContents } from '../../domain/diary/mealContents';
import { LIKELY } from '../../domain/foods/contents';
import type { Pattern } from '../../domain/patterns/findings';
import type { ReadMeal } from '../../domain/patterns/timeline';
import type { Peak } from '../../domain/summary/peaks';
import { sharedName } from '../../domain/summary/privacy';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { shortened, type Voice } from '../voice';
import { sentences, wordHeld, wordMoment } from './phrases';

/** In characters: what a row has room for on the first page. */
const LONGEST = { name: 50, line: 110, row: 280 };

function wordMeal(meal: ReadMeal, peakDay: Day, withNotes: boolean, voice: Voice): string {
  const weekday = dayOf(meal) === peakDay ? '' : `${voice.date(dateOfDay(dayOf(meal)), 'EEE')}\u00a0`;
  const name = shortened(
    meal.foods.map(({ mealName }) => sharedName(mealName, withNotes)).join(', '),
    LONGEST.name,
  );
  const held = wordHeld(meal.chances, voice);
  const addsNothing = held === '' || held.toLowerCase() === name.toLowerCase();
  return `${weekday}${clockText(minuteOfDay(meal))}\u00a0${name}${addsNothing ? '' : ` (${held})`}`;
}

/** When not all fit, what most surely holds something that stands out comes first, then what holds anything, then the latest. */
function wordMeals(
  { meals, rating }: Peak,
  standingOut: readonly Pattern[],
  withNotes: boolean,
  voice: Voice,
): string {
  const chanceOfTrigger = ({ chances, servings }: ReadMeal): number =>
    Math.max(
      0,
      ...standingOut.map((pattern) =>
        pattern.kind === 'meal'
          ? Number(servings.some(({ dish }) => dish.name === pattern.key))
          : chances[pattern.key],
      ),
    );
  const weightOf = (meal: ReadMeal): number =>
    chanceOfTrigger(meal) >= LIKELY
      ? 1 + chanceOfTrigger(meal)
      : Math.sign(likelyContents(meal.chances).length);

  const shown = new Map<ReadMeal, string>();
  let room = LONGEST.row;
  for (const meal of [...meals].sort((a, b) => weightOf(b) - weightOf(a) || b.at - a.at)) {
    const words = wordMeal(meal, dayOf(rating), withNotes, voice);
    room -= words.length;
    if (room >= 0) shown.set(meal, words);
  }
  return sentences(
    ...meals.map((meal) => shown.get(meal) ?? null),
    shown.size < meals.length && voice.t('summary.peaks.more', { left: meals.length - shown.size }),
  ).join(' · ');
}

export function wordPeaks({ peaks, topPatterns, range }: Summary, withNotes: boolean, voice: Voice): Table {
  const { t } = voice;
  const standingOut = topPatterns.filter(({ standsOut }) => standsOut);
  return {
    title: t('summary.peaks.title'),
    note: t(peaks.length > 0 ? 'summary.peaks.note' : 'summary.peaks.none'),
    columns: [
      { title: t('summary.peaks.when') },
      { title: t('summary.peaks.score'), figures: true },
      { title: t('summary.peaks.meals') },
    ],
    rows: peaks.map((peak) => ({
      cells: [
        wordMoment(peak.rating, voice),
        String(peak.total),
        sentences(
          wordMeals(peak, standingOut, withNotes, voice),
          dayOf(peak.rating) > range.last && t('summary.peaks.afterRange'),
        ).join(' · '),
      ],
    })),
  };
}

export const linesOfPeak = ({ cells }: Row): number => Math.ceil(cells[2]!.length / LONGEST.line);
