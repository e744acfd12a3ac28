import { TRACE_WEIGHT, type Food } from './catalogue';

/** Main: the first ingredient, or 30% or more. Small: 2% or less. */
export type Amount = 'main' | 'usual' | 'small';

const MAIN_WEIGHT = { potent: 0, amount: 80, doubtful: 40, free: 80 };
const SMALL_WEIGHT = 10;

/** In hundredths. A trace stays a trace wherever it stands. */
export function weightOf({ weight, class: foodClass }: Food, amount: Amount): number {
  if (amount === 'usual' || weight <= TRACE_WEIGHT) return weight;
  return amount === 'main' ? Math.max(weight, MAIN_WEIGHT[foodClass]) : SMALL_WEIGHT;
}
