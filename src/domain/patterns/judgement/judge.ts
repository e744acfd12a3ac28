import { dayOf } from '../../diary/days';
import type { DishOf } from '../exposures';
import { MIN_LOGGED_DAYS, type PatternSubject } from '../findings';
import type { Sliced } from '../slices';
import type { Timeline } from '../timeline';
import { accountFor } from './account';
import { backgroundTerms, rivalExplanations, stressTerm } from './background';
import { findCompanions } from './companions';
import { listObservations, listSittings } from './occasions';
import { searchExplanations } from './search';
import { listSuspects } from './suspects';
import { pickStandingOut } from './verdicts';

const LEAST_STRESS_BAYES_FACTOR = 5;

export interface SubjectJudgement {
  subject: PatternSubject;
  standsOut: boolean;
  companions: PatternSubject[];
}

export interface Judgement {
  subjects: SubjectJudgement[];
  stressGoesWithSymptoms: boolean;
}

/** Tells what stands out from what could be chance. The method is described in docs/patterns.md. */
export function* judge({ meals, symptoms, stress }: Timeline, dishOf: DishOf): Sliced<Judgement> {
  const observations = yield* listObservations(symptoms);
  if (new Set(observations.map(dayOf)).size < MIN_LOGGED_DAYS)
    return { subjects: [], stressGoesWithSymptoms: false };
  const sittings = yield* listSittings(meals, observations);
  const suspects = yield* listSuspects(sittings, dishOf);
  const companions = yield* findCompanions(suspects);

  const background = yield* accountFor(observations, backgroundTerms(observations, sittings));
  const stressLevels = stressTerm(observations, stress);
  const contests = yield* searchExplanations(
    [...suspects, ...rivalExplanations(observations, sittings)],
    companions,
    yield* background.including([stressLevels]),
    observations.length,
  );

  const standingOut = yield* pickStandingOut(contests, companions, sittings);
  const withoutStress = yield* background.including(contests.map(({ leads }) => leads[0].term));
  return {
    subjects: suspects.map((suspect) => ({
      subject: suspect.subject,
      standsOut: standingOut.has(suspect),
      companions: companions.get(suspect)!.map(({ subject }) => subject),
    })),
    stressGoesWithSymptoms: withoutStress.logGainFrom(stressLevels) >= Math.log(LEAST_STRESS_BAYES_FACTOR),
  };
}
