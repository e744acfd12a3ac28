import type { LabelReading } from '../labels/labelReading';
import { FACTOR, FULL_SCORE } from './assess';
import { CAUTION_FROM, UNSUITABLE_FROM, type Verdict } from './assessment';
import type { ToleranceLevels } from './tolerances';

/** What a list's triggers weigh together, whatever the tolerances. Null for a text that is no list. */
export const listWeightOf = ({ isList, foods }: LabelReading): number | null =>
  isList ? foods.reduce((sum, { weight }) => sum + weight, 0) : null;

export interface Range {
  from: number;
  below: number;
}

/** The sums of weight x factor that give a list each verdict. */
const SUMS: Record<Verdict, Range> = {
  suitable: { from: 0, below: CAUTION_FROM * FULL_SCORE },
  caution: { from: CAUTION_FROM * FULL_SCORE, below: UNSUITABLE_FROM * FULL_SCORE },
  unsuitable: { from: UNSUITABLE_FROM * FULL_SCORE, below: Number.MAX_SAFE_INTEGER },
  unknown: { from: 0, below: 0 },
};

/** A list whose weight is outside this range can't get the verdict, whichever foods it holds. */
export function weightsThatMayGive(verdict: Verdict, { foods, ...groups }: ToleranceLevels): Range {
  const factors = [...Object.values(groups), ...Object.values(foods)].flatMap((level) =>
    level ? FACTOR[level] : [],
  );
  const { from, below } = SUMS[verdict];
  return { from: from / Math.max(...factors), below: below / Math.min(...factors) };
}
