import { TRACE_WEIGHT, type Food } from './catalogue';

/** How much a text shows of a food, from least to most. With `again`, another food of its family counts in full. */
export const AMOUNTS = ['again', 'small', 'moderate', 'usual', 'main'] as const;

export type Amount = (typeof AMOUNTS)[number];

export const MODERATE_WEIGHT = 30;

const LEAST_AS_MAIN = { potent: 80, amount: 80, doubtful: 40, free: 80 };
export const AGAIN_WEIGHT = 5;
const MOST = { again: AGAIN_WEIGHT, small: 5, moderate: MODERATE_WEIGHT, usual: 100 };

/** In hundredths. A trace stays a trace wherever it stands. */
export function weightOf({ weight, class: foodClass }: Food, amount: Amount): number {
  if (amount !== 'main') return Math.min(weight, MOST[amount]);
  return weight <= TRACE_WEIGHT ? weight : Math.max(weight, LEAST_AS_MAIN[foodClass]);
}
