import { contentsOf } from '../../diary/mealContents';
import { mean, sum } from '../../statistics';
import { checkInsOf, highestOfEach } from '../checkIns';
import { type Eaten, type Helping, listEaten } from '../exposures';
import { MIN_EXPOSURES } from '../findings';
import type { Sliced } from '../slices';
import { areKin, CONTENT_SUBJECTS, type PatternSubject } from '../subjects';
import type { ReadMeal } from '../timeline';
import { comfortFoodOf } from './comfortFood';
import type { Dose } from './loads';
import { type MissingMeals, missingMealsOf } from './missingMeals';
import { COMMON_TRIGGERS, LEAST_CHANCE, PORTION_SIZES, PRIOR } from './parameters';
import type { Series } from './series';

/** A dish that may hold a trigger. As this user makes it, it does so every time or never. */
export interface Recipe {
  guess: number;
  /** If it does. */
  doses: Dose[];
}

/** When something was eaten, as far as the diary knows. */
export interface Intake {
  /** What is to be expected from the guesses. */
  doses: Dose[];
  /** The guess that matters most comes first. */
  recipes: Recipe[];
}

/** Something that might be a trigger. */
export interface Candidate extends Eaten, Intake {
  /** The share of all triggers that it is, before the diary is seen. */
  share: number;
}

/** All that might be a trigger, and the times that the places of their doses refer to. */
export interface Menu {
  candidates: Candidate[];
  /** The meals of the diary come first, and then those that are missing from it. */
  mealTimes: number[];
  /** A dose for every sitting in the diary, and one for every meal that is missing. */
  anyMeal: Dose[];
  missingMeal: Dose[];
}

/** Foods that were logged one by one at a sitting are one dose, as if they had been saved together. */
export function intakeOf(helpings: readonly Helping[]): Intake {
  const recipes = new Map<string, Recipe>();
  const sized = helpings.map(({ place, serving, chance }) => ({
    place,
    serving,
    chance,
    at: serving.food.at,
    amount: PORTION_SIZES[serving.food.portion],
  }));
  const doses = highestOfEach(sized, ({ chance, amount }) => chance * amount).map(
    ({ place, serving, chance, amount }) => {
      if (chance >= LEAST_CHANCE.toLearn && chance < 1) {
        const key = chance + serving.dish.name;
        if (!recipes.has(key)) recipes.set(key, { guess: chance, doses: [] });
        recipes.get(key)!.doses.push({ place, amount });
      }
      return { place, amount: chance * amount };
    },
  );
  const doubtIn = ({ guess, doses }: Recipe): number => doses.length * guess * (1 - guess);
  return { doses, recipes: [...recipes.values()].sort((a, b) => doubtIn(b) - doubtIn(a)) };
}

/** A missing meal holds what that meal holds on average. They take the places from `first` on. */
function missingDoses(helpings: readonly Helping[], missing: readonly MissingMeals[], first: number): Dose[] {
  const chances = new Map(helpings.map(({ place, chance }) => [place, chance]));
  return missing
    .flatMap(({ times, logged }) => {
      const usual = mean(
        logged.map((sitting) => Math.max(...sitting.map((place) => chances.get(place) ?? 0))),
      )!;
      return times.map(() => usual);
    })
    .map((amount, index) => ({ place: first + index, amount }));
}

const isDish = ({ subject }: Eaten): boolean => subject.kind === 'meal';
const ALL_WEIGHTS = sum(CONTENT_SUBJECTS.map(({ key }) => COMMON_TRIGGERS[key] ?? 1)) + PRIOR.dishes;

/** Until the user says how they cook, the guesses of onion in their cooking are right or wrong together. */
function readingsOf({ key }: PatternSubject, helpings: Helping[]): { helpings: Helping[]; chance: number }[] {
  const isOpen = ({ serving, chance }: Helping): boolean =>
    chance < 1 && serving.food.cooksWithOnion === undefined;
  if (key !== 'onion-garlic' || !helpings.some(isOpen)) return [{ helpings, chance: 1 }];
  const without = helpings.map((one) =>
    isOpen(one)
      ? { ...one, chance: contentsOf({ ...one.serving.food, cooksWithOnion: false }).chances[key] }
      : one,
  );
  return [
    { helpings, chance: 1 - PRIOR.cooksWithoutOnion },
    { helpings: without, chance: PRIOR.cooksWithoutOnion },
  ];
}

/** Every content that was eaten, and every dish that was eaten a few times. Only the helpings that `count` do. */
export function* menuOf(
  meals: readonly ReadMeal[],
  series: readonly Series[],
  counts: (helping: Helping, subject: PatternSubject) => boolean = () => true,
): Sliced<Menu> {
  const eaten = (yield* listEaten(meals, LEAST_CHANCE.toCount)).filter(
    (one) => one.helpings.length >= (isDish(one) ? MIN_EXPOSURES : 1),
  );
  const dishes = eaten.filter(isDish);
  const comfortFood = comfortFoodOf(dishes, meals, series);
  const missing = missingMealsOf(meals);
  const dishWeight = PRIOR.dishes / Math.max(CONTENT_SUBJECTS.length, dishes.length);
  const candidates: Candidate[] = [];
  for (const { subject, helpings: all } of eaten) {
    if (subject.kind !== 'meal') yield;
    const helpings = all.filter((one) => !comfortFood.has(one.serving) && counts(one, subject));
    const weight = subject.kind === 'meal' ? dishWeight : (COMMON_TRIGGERS[subject.key] ?? 1);
    for (const reading of readingsOf(subject, helpings)) {
      const intake = intakeOf(reading.helpings);
      if (subject.kind !== 'meal')
        intake.doses.push(...missingDoses(reading.helpings, missing, meals.length));
      candidates.push({ subject, helpings: all, ...intake, share: (reading.chance * weight) / ALL_WEIGHTS });
    }
  }
  const mealTimes = [...meals.map(({ at }) => at), ...missing.flatMap(({ times }) => times)];
  const doses = mealTimes.map((at, place) => ({ at, place, amount: 1 }));
  const anyMeal = checkInsOf(doses.slice(0, meals.length)).map(([first]) => first!);
  return { candidates, mealTimes, anyMeal, missingMeal: doses.slice(meals.length) };
}

/** Whoever reacts to onion reacts to a fructan, and whoever reacts to all fructans reacts to onion. */
export const withKin = (subject: PatternSubject, all: readonly Candidate[]): Candidate[] =>
  all.filter((one) => areKin(one.subject, subject));
