import type { Sliced } from '../slices';
import type { Account } from './account';
import { memoised } from './memoised';
import { COURSES, type Dose, loadOf, sumInReach } from './reactions';
import { dot, logOfSum, type Series } from './series';

const MOST_EXPLANATIONS = 4;
const SHORTLIST_LENGTH = 8;
/** The prior spread of a reaction's height, in standard deviations of the noise. */
const REACTION_SIZE = 2;
/** A gut that clearly reacts to one thing is likelier to react to another. */
const FURTHER_TRIGGER = { afterLogOdds: 1.5, boost: 2.5 };

/** Something that might explain symptoms. */
export interface Candidate {
  doses: readonly Dose[];
  priorOdds: number;
}

/** A candidate weighed as one more explanation, beside those already taken. */
export interface Lead {
  candidate: Candidate;
  /** The log of its posterior odds against no further explanation. */
  logOdds: number;
  /** The course of reaction that fits it best, and its load on that course. */
  course: number;
  term: Series;
}

/** The leads that compete for one place in the account, the best first. */
export interface Contest {
  leads: [Lead, ...Lead[]];
  /** The account with every other place filled. */
  account: Account;
}

/** A quick stand-in for a candidate's odds, which ignores its overlap with the other terms. */
function roughLogOdds({ doses, priorOdds }: Candidate, unexplained: Series, variance: number): number {
  let best = 0;
  for (let course = 0; course < COURSES.length; course += 1) {
    let agreement = 0;
    let size = 1;
    for (const { reach, amount } of doses) {
      agreement += amount * sumInReach(reach, course, unexplained);
      size += amount * amount * dot(reach.byCourse[course]!, reach.byCourse[course]!);
    }
    best = Math.max(best, agreement / Math.sqrt(size * variance));
  }
  return best ** 2 / 2 + Math.log(priorOdds);
}

function* shortlist(candidates: readonly Candidate[], unexplained: Series): Sliced<Candidate[]> {
  const variance = dot(unexplained, unexplained) / unexplained.length + Number.EPSILON;
  const promise = new Map<Candidate, number>();
  for (const candidate of candidates) {
    promise.set(candidate, roughLogOdds(candidate, unexplained, variance));
    yield;
  }
  return [...candidates].sort((a, b) => promise.get(b)! - promise.get(a)!).slice(0, SHORTLIST_LENGTH);
}

/** Adds the likeliest explanation to the account for as long as there is one, and says how each was won. */
export function* searchExplanations(
  candidates: readonly Candidate[],
  companions: ReadonlyMap<Candidate, readonly Candidate[]>,
  background: Account,
  observationCount: number,
): Sliced<Contest[]> {
  const termsOf = memoised(({ doses }: Candidate) =>
    COURSES.map((_, course) => loadOf(doses, course, observationCount).map((load) => load * REACTION_SIZE)),
  );

  function* contestBeside(others: readonly Contest[]): Sliced<Contest | null> {
    const taken = others.map(({ leads }) => leads[0]);
    const account = yield* background.including(taken.map(({ term }) => term));
    // A companion would only split the evidence for what is already in.
    const spokenFor = taken.flatMap(({ candidate }) => [candidate, ...(companions.get(candidate) ?? [])]);
    const open = candidates.filter((candidate) => !spokenFor.includes(candidate));
    const boost = taken.some(({ logOdds }) => logOdds > FURTHER_TRIGGER.afterLogOdds)
      ? FURTHER_TRIGGER.boost
      : 1;

    const leads: Lead[] = [];
    for (const candidate of yield* shortlist(open, account.unexplained())) {
      const terms = termsOf(candidate);
      const logs: number[] = [];
      for (const { chance } of COURSES) {
        logs.push(account.logGainFrom(terms[logs.length]!) + Math.log(chance));
        yield;
      }
      const course = logs.indexOf(Math.max(...logs));
      leads.push({
        candidate,
        logOdds: logOfSum(logs) + Math.log(candidate.priorOdds * boost),
        course,
        term: terms[course]!,
      });
    }
    const [best, ...rest] = leads.sort((a, b) => b.logOdds - a.logOdds);
    return best && best.logOdds > 0 ? { leads: [best, ...rest], account } : null;
  }

  const contests: Contest[] = [];
  while (contests.length < MOST_EXPLANATIONS) {
    const contest = yield* contestBeside(contests);
    if (!contest) break;
    contests.push(contest);
  }
  // An early pick may only have stood in for later ones, so each must win its place again. If one can't,
  // the rest were judged beside it, and start over.
  let unconfirmed = contests.length > 1 ? contests.length : 0;
  while (unconfirmed > 0) {
    contests.shift();
    const contest = yield* contestBeside(contests);
    if (contest) contests.push(contest);
    unconfirmed = contest ? unconfirmed - 1 : contests.length;
  }
  return contests;
}
