import { dayOf } from '../../diary/days';
import { MIN_EXPOSURES } from '../findings';
import { menuSurprise } from './menuCheck';
import type { Sitting } from './occasions';
import type { Contest } from './search';
import { logOfSum } from './series';
import { PRIOR_ODDS, type Suspect } from './suspects';

/** Both are set by simulation, so that something stands out in under 5% of diaries without a trigger. */
const LEAST_PROBABILITY = 2 / 3;
const LEAST_MENU_SURPRISE = 3.2;

const isEatenWheneverIs = (group: Suspect, dish: Suspect): boolean =>
  [...dish.eatenAt].every((sitting) => group.eatenAt.has(sitting));

/** The winner of a contest with its companions, if the evidence is strong enough for them to stand out. */
export function standingOutIn(
  { leads, account }: Contest,
  companions: ReadonlyMap<Suspect, readonly Suspect[]>,
  sittings: readonly Sitting[],
): Suspect[] {
  const suspects = [...companions.keys()];
  const [{ candidate, course, term }] = leads;
  const winner = suspects.find((suspect) => suspect === candidate);
  if (!winner) return [];
  const party = [winner, ...companions.get(winner)!];

  // If the trigger is not the dish but a group in it, the symptoms follow that dish all the same.
  const groupsInDish = suspects.filter(
    (other) =>
      winner.subject.kind === 'meal' && other.subject.kind === 'group' && isEatenWheneverIs(other, winner),
  );
  const backers = new Set<unknown>([...party, ...groupsInDish]);
  const logOddsFor = logOfSum(
    leads.filter((lead) => backers.has(lead.candidate)).map(({ logOdds }) => logOdds),
  );
  const probability = Math.exp(logOddsFor - logOfSum([0, ...leads.map(({ logOdds }) => logOdds)]));
  if (probability < LEAST_PROBABILITY) return [];

  // One of many dishes needs a greater surprise than one of six groups.
  const allowance = Math.log(PRIOR_ODDS / Math.max(...party.map(({ priorOdds }) => priorOdds)));
  const surprise = menuSurprise(sittings, winner.eatenAt, course, account.unexplained(term));
  if (surprise < LEAST_MENU_SURPRISE + allowance) return [];
  return party.filter(({ eatenAt }) => new Set([...eatenAt].map(dayOf)).size >= MIN_EXPOSURES);
}
