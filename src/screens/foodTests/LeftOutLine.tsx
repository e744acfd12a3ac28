import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { isUnderWay } from '../../domain/foodTests/standing';
import { passedPortions } from '../../domain/foodTests/wentWell';
import type { Scorer, TriggerMatch } from '../../domain/scoring/assessment';
import { levelsOf } from '../../domain/scoring/tolerances';
import { useAllOutcomes, useStanding } from '../../hooks/foodTests/foodTests';
import { useRunningPlan } from '../../hooks/plan/plan';
import { useVoice } from '../../hooks/useVoice';
import { wordPassed } from '../../wording/foodTests/wordResult';
import { wordScanDuringTest } from '../../wording/foodTests/wordTest';

interface LeftOutLineProps {
  scorer: Scorer;
  matches: readonly TriggerMatch[];
}

/** A free food is a match only for someone who restricts it. */
const matchesAvoiding = (foodId: string, scorer: Scorer): readonly TriggerMatch[] =>
  scorer(levelsOf([], [{ foodId, level: 'avoid' }])).matches;

/** On a verdict: that a product would spoil the running test, or else how much of its foods went well in earlier ones. */
export function LeftOutLine({ scorer, matches }: LeftOutLineProps): ReactElement | null {
  const voice = useVoice();
  const standing = useStanding();
  const tested = standing && isUnderWay(standing) && standing.test.foodId;
  const text = tested && wordScanDuringTest(tested, matchesAvoiding(tested, scorer), voice);
  const passed = passedPortions(matches, useAllOutcomes().data ?? []);
  const plan = useRunningPlan();
  if (text) return <Notice icon="science" text={text} />;
  if (passed.length === 0) return null;
  const sentences = passed.map((each) => wordPassed(each, voice));
  if (plan) sentences.push(voice.t('plan.steps.staysOut'));
  return <Notice icon="science" text={sentences.join(' ')} />;
}
