import { type Moment, SYMPTOMS } from '../diary/entries';
import { mean } from '../statistics';
import { type Hours, MIN_EXPOSURES, type Rise, type Sign } from './findings';
import { haveWithin } from './haveWithin';
import { LEAST_LOOSE_FORM } from './mealOutcomes';
import type { Timeline } from './timeline';

/** A smaller gain can't be seen: in points for a symptom, and as a share for loose stools and bad moments. */
const LEAST_GAIN = { points: 0.3, share: 0.08 };
/** A symptom is named when it gains this share of the points that the most affected one gains. */
const SHARE_OF_LARGEST = 0.5;
/** A sign is named from this many standard errors, or when it is nearly as clear as the clearest. */
const CLEAR = { standardErrors: 2, shareOfClearest: 0.75 };

type Comparison = Rise & { clarity: number };

const gainOf = ({ after, otherwise }: Rise): number => after - otherwise;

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
  if (these!.length < MIN_EXPOSURES) return [];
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
  const largest = Math.max(...symptoms.map(gainOf));
  const risen = [
    ...symptoms.filter((rise) => gainOf(rise) >= SHARE_OF_LARGEST * largest),
    ...compare('looseStools', areLoose, follows(stools), LEAST_GAIN.share),
    ...compare(
      'badMoments',
      wentBadly,
      meals.map((meal) => own.has(meal)),
      LEAST_GAIN.share,
    ),
  ].sort((a, b) => b.clarity - a.clarity || b.after - a.after);
  const least = Math.min(CLEAR.standardErrors, CLEAR.shareOfClearest * (risen[0]?.clarity ?? 0));
  return risen
    .filter(({ clarity }) => clarity >= least)
    .map(({ sign, after, otherwise }) => ({ sign, after, otherwise }));
}
