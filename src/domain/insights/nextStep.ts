import { isSameDish } from '../diary/dishAnswers';
import type { DiaryFindings, Pattern } from '../patterns/findings';
import { sum } from '../statistics';
import { whyNothingStandsOut } from './whyNothingStandsOut';

/** Answers that settle fewer meals than this would hardly move the judgement. */
const LEAST_OPEN_MEALS = 5;
/** Below this, most days have one check-in, which can't tell lunch from dinner. */
const LEAST_CHECK_INS = 1.5;

export type NextStep =
  | { step: 'onion'; dish: DiaryFindings['unknownOnion'][number] }
  | { step: 'suspect'; pattern: Pattern }
  | { step: 'dietitian' | 'followUps' | 'secondCheckIn' | 'keepLogging' };

/** When nothing stands out: the one thing that is likely enough to be put as a question. */
export function likeliestSuspect({ suspects, patterns }: DiaryFindings): Pattern | undefined {
  if (patterns.some(({ standsOut }) => standsOut)) return undefined;
  const suspect = suspects.find(({ worthTesting }) => worthTesting);
  return patterns.find(
    ({ kind, key, reaction }) => kind === suspect?.kind && key === suspect.key && reaction,
  );
}

/** The one step that would help most. `passedDishes` are those that the user couldn't answer for. */
export function nextStep(findings: DiaryFindings, passedDishes: readonly string[] = []): NextStep {
  if (findings.patterns.some(({ standsOut }) => standsOut)) return { step: 'dietitian' };
  const reason = whyNothingStandsOut(findings);
  if (reason === 'noSymptoms') return { step: 'keepLogging' };
  if (reason === 'fewFollowUps') return { step: 'followUps' };

  const pattern = likeliestSuspect(findings);
  const open = findings.unknownOnion.filter(
    ({ name }) => !passedDishes.some((passed) => isSameDish(passed, name)),
  );
  const dish = sum(open.map(({ count }) => count)) >= LEAST_OPEN_MEALS ? open[0] : undefined;
  // A minute of answers may settle a suspicion of onion, where a test takes a week.
  const restsOnRecipes = pattern?.key === 'onion-garlic' || pattern?.key === 'fructans';
  if (pattern && !(dish && restsOnRecipes)) return { step: 'suspect', pattern };
  // Answers come before new habits, since they improve the days that are already logged.
  if (dish) return { step: 'onion', dish };
  const checksInOnce = !findings.tookSilenceForCalm && (findings.checkInsPerDay ?? 0) < LEAST_CHECK_INS;
  return { step: checksInOnce ? 'secondCheckIn' : 'keepLogging' };
}
