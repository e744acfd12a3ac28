import { type MealEntry, SYMPTOMS, type SymptomEntry } from '../diary/entries';
import { mean } from '../statistics';
import { isLogged, looseStoolsOf, type Measure, type TestDay, valueOf, worstOf } from './chart';
import { DAYS_TO_COMPARE } from './foodTest';
import { isStrong } from './severity';

/** A higher bar is plain to see when it is so many points above a usual day without, and at least so high. */
const VISIBLE = { total: { points: 4, least: 4 }, symptom: { points: 2, least: 3 } };
/** Between high bars a few points don't show, so a rise is also this many times the usual day. */
const VISIBLE_TIMES = 1.4;
/** A total that is this many points above the highest of the days without, or this many times it, is no usual bad moment. */
const STEEP = { points: 8, times: 3, least: 6 };

/** Something after a portion that was worse than anything without the food. */
export interface Rise {
  /** The latest portion before it. */
  portion: MealEntry;
  sign: Measure | 'looseStools';
  entry: SymptomEntry;
  /** The level or total, or that day's number of loose stools. */
  value: number;
  highestWithout: number;
}

export const isFarAbove = (highest: number, total: number): boolean =>
  total >= highest + STEEP.points || total >= Math.max(STEEP.least, STEEP.times * highest);

export const isSteep = ({ sign, value, highestWithout }: Rise): boolean =>
  sign === 'total' && isFarAbove(highestWithout, value);

/** Symptoms count from the moment of eating, and belong to the latest portion before them. */
export const portionBefore = (entry: SymptomEntry, portions: readonly MealEntry[]): MealEntry | undefined =>
  portions.findLast(({ at }) => at <= entry.at);

/** A day with a slip was no day without, so it is left out while enough others remain. */
export function daysToCompare(days: readonly TestDay[]): TestDay[] {
  const logged = days.filter((day) => day.phase === 'without' && isLogged(day));
  const clean = logged.filter(({ slipped }) => !slipped);
  return clean.length >= DAYS_TO_COMPARE ? clean : logged;
}

/** For each portion in turn: the total, loose stools, and then each symptom that rose. */
export function risesIn(days: readonly TestDay[], portions: readonly MealEntry[]): Rise[] {
  const without = daysToCompare(days);
  const withFood = days.filter(({ phase }) => phase !== 'without');
  const after = (portion: MealEntry | undefined, entries: SymptomEntry[]): SymptomEntry[] =>
    entries.filter((entry) => portionBefore(entry, portions) === portion);
  const ratings = withFood.flatMap((day) => day.ratings);

  function inRatings(portion: MealEntry, sign: Measure): Rise[] {
    const worsts = without.flatMap((day) => worstOf(day.ratings, sign) ?? []);
    // What began on the first portion's day before it was eaten is not the food's doing.
    const thatMorning = worstOf(after(undefined, ratings), sign) ?? 0;
    const usual = Math.max(mean(worsts) ?? 0, thatMorning);
    const highestWithout = Math.max(thatMorning, ...worsts);
    const { points, least } = VISIBLE[sign === 'total' ? 'total' : 'symptom'];
    const [entry] = after(portion, ratings).sort((a, b) => valueOf(b, sign) - valueOf(a, sign));
    if (!entry) return [];
    const value = valueOf(entry, sign);
    return value >= Math.max(usual + points, VISIBLE_TIMES * usual, least) && value > highestWithout
      ? [{ portion, sign, entry, value, highestWithout }]
      : [];
  }

  function inStools(portion: MealEntry): Rise[] {
    const thatMorning = after(undefined, withFood.flatMap(looseStoolsOf));
    const highestWithout = Math.max(thatMorning.length, ...without.map((day) => looseStoolsOf(day).length));
    return withFood
      .map(looseStoolsOf)
      .flatMap((loose) =>
        after(portion, loose.slice(highestWithout)).map((entry): Rise => ({
          portion,
          sign: 'looseStools',
          entry,
          value: loose.length,
          highestWithout,
        })),
      )
      .slice(0, 1);
  }

  // When most days are bad anyway, one of the symptoms easily rises by chance.
  const badDays = without.filter((day) => day.ratings.some(isStrong));
  const symptoms = badDays.length > without.length / 2 ? [] : SYMPTOMS;
  return portions.flatMap((portion) => [
    ...inRatings(portion, 'total'),
    ...inStools(portion),
    ...symptoms.flatMap((symptom) => inRatings(portion, symptom)),
  ]);
}

/** The rises in the total and the stools, which say more than one symptom does. */
export const mainRises = (rises: readonly Rise[]): Rise[] =>
  rises.filter(({ sign }) => sign === 'total' || sign === 'looseStools');

/** Where a reaction began: at the first rise that was steep or came back with the next portion, or else at the last. */
export function beginningOf(rises: readonly Rise[], portions: readonly MealEntry[]): Rise | undefined {
  const main = mainRises(rises);
  const told = main.length > 0 ? main : rises;
  const cameBack = ({ portion }: Rise): boolean =>
    told.some((later) => later.portion === portions[portions.indexOf(portion) + 1]);
  return told.find((rise) => isSteep(rise) || cameBack(rise) || rise.portion === told.at(-1)!.portion);
}

/** The bars show the total, unless a reaction shows in one symptom only. */
export const measureShowing = (rise?: Rise): Measure =>
  !rise || rise.sign === 'looseStools' ? 'total' : rise.sign;
