import { type Moment, SYMPTOMS } from '../diary/entries';
import { mean } from '../statistics';
import type { Hours, Rise, Sign } from './findings';
import { haveWithin } from './haveWithin';
import { LEAST_LOOSE_FORM } from './mealOutcomes';
import type { Timeline } from './timeline';

/** A smaller gain can't be seen: in points for a symptom, and as a share for loose stools and bad moments. */
const LEAST_GAIN = { points: 0.3, share: 0.08 };
/** Beside the clearest sign, another is named from this many standard errors, and this share of the clearest's. */
const ALSO_NAMED = { standardErrors: 2, shareOfClearest: 0.5 };

type Comparison = Rise & { clarity: number };

/** Empty unless the marked values are visibly higher than the others. */
function compare(
  sign: Sign,
  values: readonly number[],
  isMarked: readonly boolean[],
  least: number,
): Comparison[] {
  const [these, others] = [true, false].map((wanted) =>
    values.filter((_, place) => isMarked[place] === wanted),
  );
  const [after, otherwise] = [mean(these!), mean(others!)];
  if (after === null || otherwise === null || after - otherwise < least) return [];
  const variance = mean(values.map((value) => value * value))! - mean(values)! ** 2;
  const standardError = Math.sqrt(variance * (1 / these!.length + 1 / others!.length));
  return [{ sign, after, otherwise, clarity: (after - otherwise) / standardError }];
}

/**
 * What is higher in some hours after these meals than otherwise, the clearest first. These are plain means, which
 * anyone can check in the diary. `badMoments` are given for someone who rates when it hurts.
 */
export function risesAfter(
  these: readonly Moment[],
  { from, to }: Hours,
  { meals, ratings, stools }: Timeline,
  badMoments: readonly Moment[] | null,
): Rise[] {
  const follows = (moments: readonly Moment[]): boolean[] =>
    haveWithin(moments, these, { from: -to, to: -from });
  const [ratedAfter, own] = [follows(ratings), new Set(these)];
  const symptoms = SYMPTOMS.flatMap((symptom) =>
    compare(
      symptom,
      ratings.map(({ entry }) => entry[symptom] ?? 0),
      ratedAfter,
      LEAST_GAIN.points,
    ),
  );
  const areLoose = stools.map(({ form }) => Number(form >= LEAST_LOOSE_FORM));
  const wentBadly = haveWithin(meals, badMoments ?? [], { from, to }).map(Number);
  const [clearest, ...others] = [
    ...symptoms,
    ...compare('looseStools', areLoose, follows(stools), LEAST_GAIN.share),
    ...compare(
      'badMoments',
      wentBadly,
      meals.map((meal) => own.has(meal)),
      LEAST_GAIN.share,
    ),
  ].sort((a, b) => b.clarity - a.clarity || b.after - a.after);
  if (!clearest) return [];
  const least = Math.max(ALSO_NAMED.standardErrors, ALSO_NAMED.shareOfClearest * clearest.clarity);
  return [clearest, ...others.filter(({ clarity }) => clarity >= least)].map(
    ({ sign, after, otherwise }) => ({ sign, after, otherwise }),
  );
}
