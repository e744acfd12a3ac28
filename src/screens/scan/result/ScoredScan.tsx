import { type ReactElement, useDeferredValue } from 'react';
import type { Scan } from '../../../domain/scan/scan';
import { assess } from '../../../domain/scoring/assess';
import type { Scorer } from '../../../domain/scoring/assessment';
import { useAssessment } from '../../../hooks/scan/useAssessment';
import { useServings } from '../../../hooks/scan/useServings';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { useTolerances } from '../../../stores/tolerances';
import { wordMatch } from '../../../wording/scan/wordMatch';
import { wordRecipe, wordRecipeMatch } from '../../../wording/scan/wordRecipe';
import { wordVerdict } from '../../../wording/scan/wordVerdict';
import { LeftOutLine } from '../../foodTests/LeftOutLine';
import { AiAnalysisPanel } from '../../premium/AiAnalysisPanel';
import { ListOrigin } from '../lookup/ListOrigin';
import { RecheckNotice } from '../lookup/RecheckNotice';
import { DiaryLine } from './DiaryLine';
import { LabelRows } from './LabelRows';
import { NextProduct } from './NextProduct';
import { ProductScreen } from './ProductScreen';
import { ResultActions } from './ResultActions';
import { ResultEnd } from './ResultEnd';
import { ServingsStepper } from './ServingsStepper';
import { TriggerList } from './TriggerList';
import { ScanAlternatives } from './Alternatives';
import { VerdictCard } from './VerdictCard';

export function ScoredScan({
  scan: stored,
  keepsScanning,
}: {
  scan: Scan;
  keepsScanning: boolean;
}): ReactElement {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const tolerances = useTolerances((state) => state.levels);
  const [scan, chooseServings] = useServings(stored);
  const { reading, assessment } = useAssessment(scan);
  const { matches } = assessment;
  const { recipe } = reading;
  const scorer: Scorer = (levels) => assess(reading, levels);
  // The verdict is painted first. What lies below it, mostly off the screen, follows a frame later.
  const showsDetail = useDeferredValue(true, false);
  const edit = (): void => navigation.navigate('ListEditor', { scanId: scan.id });
  const log = (): void => navigation.navigate('Entry', { type: 'meal', scanId: scan.id });

  return (
    <ProductScreen scan={scan} footer={<ResultActions scorer={scorer} matches={matches} onLog={log} />}>
      <VerdictCard
        assessment={assessment}
        worded={
          recipe ? wordRecipe(reading, recipe, assessment, tolerances, voice) : wordVerdict(assessment, voice)
        }
        onCheckList={reading.isUnconfirmed || !reading.isList ? edit : undefined}
      />
      {recipe && <ServingsStepper recipe={recipe} onChange={chooseServings} />}
      <LeftOutLine scorer={scorer} matches={matches} />
      <DiaryLine scan={scan} />
      <RecheckNotice scan={scan} />
      {keepsScanning && <NextProduct barcode={scan.barcode} />}
      {showsDetail && (
        <>
          <TriggerList
            scorer={scorer}
            assessment={assessment}
            word={(match) => (recipe ? wordRecipeMatch(match, matches, voice) : wordMatch(match, voice))}
          />
          <ScanAlternatives scan={scan} reading={reading} assessment={assessment} />
          <LabelRows reading={reading} onEdit={edit} />
          <ListOrigin scan={scan} />
          <AiAnalysisPanel scan={scan} />
          <ResultEnd scan={scan} />
        </>
      )}
    </ProductScreen>
  );
}
