import { dayOf } from '../../diary/days';
import { MIN_EXPOSURES } from '../findings';
import type { Sliced } from '../slices';
import { menuSurprise } from './menuCheck';
import type { Sitting } from './occasions';
import type { Contest } from './search';
import { logOfSum, meanOf, skewOf } from './series';
import { PRIOR_ODDS, type Suspect } from './suspects';

// Set by simulation, so that something stands out in at most 5% of diaries without a trigger.
const LEAST_PROBABILITY = 2 / 3;
const LEAST_SURPRISE = { first: 2.9, further: 1.7 };
/** Sudden bad moments that nothing explains make a fluke likelier, so their skew raises the bar, up to this. */
const MOST_ADDED_FOR_SKEW = 1.5;

type Companions = ReadonlyMap<Suspect, readonly Suspect[]>;

/** The winner of a contest with its companions, and the menu's surprise after allowances. */
interface Finalist {
  party: Suspect[];
  surprise: number;
}

const isInEveryServingOf = (dish: Suspect, other: Suspect): boolean =>
  other.subject.kind === 'group' && [...dish.eatenAt].every((sitting) => other.eatenAt.has(sitting));

function probabilityOf(suspects: readonly Suspect[], { leads }: Contest): number {
  const theirs = leads.filter(({ candidate }) => suspects.some((suspect) => suspect === candidate));
  const logOddsOf = (some: typeof theirs): number[] => some.map(({ logOdds }) => logOdds);
  return Math.exp(logOfSum(logOddsOf(theirs)) - logOfSum([0, ...logOddsOf(leads)]));
}

function* finalistOf(
  contest: Contest,
  companions: Companions,
  sittings: readonly Sitting[],
): Sliced<Finalist | null> {
  const { candidate, course, term } = contest.leads[0];
  const suspects = [...companions.keys()];
  const winner = suspects.find((suspect) => suspect === candidate);
  if (!winner) return null;
  const party = [winner, ...companions.get(winner)!];
  // If the trigger is not the dish but a group in it, the symptoms follow that dish all the same.
  const ingredients =
    winner.subject.kind === 'meal' ? suspects.filter((other) => isInEveryServingOf(winner, other)) : [];
  if (probabilityOf([...party, ...ingredients], contest) < LEAST_PROBABILITY) return null;

  const surprises: number[] = [];
  for (const unexplained of contest.account.unexplainedBefore(term)) {
    surprises.push(yield* menuSurprise(sittings, winner.eatenAt, course, unexplained));
  }
  const withWinner = yield* contest.account.including([term]);
  const forSkew = Math.min(MOST_ADDED_FOR_SKEW, Math.max(0, skewOf(withWinner.unexplained())));
  // One of many dishes needs a greater surprise than one of six groups.
  const forRivals = Math.log(PRIOR_ODDS / Math.max(...party.map(({ priorOdds }) => priorOdds)));
  return { party, surprise: meanOf(surprises) - forSkew - forRivals };
}

/** The winners whose evidence is strong enough, with their companions. */
export function* pickStandingOut(
  contests: readonly Contest[],
  companions: Companions,
  sittings: readonly Sitting[],
): Sliced<Set<Suspect>> {
  const finalists: Finalist[] = [];
  for (const contest of contests) {
    const finalist = yield* finalistOf(contest, companions, sittings);
    if (finalist) finalists.push(finalist);
  }
  if (!finalists.some(({ surprise }) => surprise >= LEAST_SURPRISE.first)) return new Set();
  return new Set(
    finalists
      .filter(({ surprise }) => surprise >= LEAST_SURPRISE.further)
      .flatMap(({ party }) => party)
      .filter(({ eatenAt }) => new Set([...eatenAt].map(dayOf)).size >= MIN_EXPOSURES),
  );
}
