import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { isUnderWay } from '../../domain/foodTests/standing';
import type { TriggerMatch } from '../../domain/scoring/assessment';
import { useStanding } from '../../hooks/foodTests/foodTests';
import { useVoice } from '../../hooks/useVoice';
import { wordScanDuringTest } from '../../wording/foodTests/wordTest';

/** On a verdict: a product can suit the user's tolerances and still spoil the test that they are doing. */
export function LeftOutLine({ matches }: { matches: readonly TriggerMatch[] }): ReactElement | null {
  const voice = useVoice();
  const standing = useStanding();
  const text = standing && isUnderWay(standing) && wordScanDuringTest(standing.test.foodId, matches, voice);
  return text ? <Notice icon="science" text={text} /> : null;
}
