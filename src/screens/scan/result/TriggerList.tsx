import { useState, type ReactElement } from 'react';
import { FoldingRow } from '../../../components/FoldingRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { foldMatches } from '../../../domain/scan/foldMatches';
import type { Assessment, Scorer, TriggerMatch } from '../../../domain/scoring/assessment';
import type { ToleranceSubject } from '../../../domain/tolerances/subjects';
import { useVoice } from '../../../hooks/useVoice';
import type { WordedMatch } from '../../../wording/scan/wordMatch';
import { ToleranceSheet } from '../../tolerances/ToleranceSheet';
import { TriggerRow } from './TriggerRow';

interface TriggerListProps {
  scorer: Scorer;
  assessment: Assessment;
  word: (match: TriggerMatch) => WordedMatch;
}

export function TriggerList({ scorer, assessment, word }: TriggerListProps): ReactElement {
  const { t, number } = useVoice();
  const [adjusting, setAdjusting] = useState<ToleranceSubject | null>(null);
  const { shown, folded, kinds } = foldMatches(assessment);
  const foldedSum = folded.reduce((sum, { contribution }) => sum + contribution, 0);
  const rowOf = (match: TriggerMatch): ReactElement => (
    <TriggerRow
      key={`${match.foodId} ${match.token}`}
      match={match}
      worded={word(match)}
      onAdjust={setAdjusting}
    />
  );

  return (
    <>
      {assessment.matches.length > 0 && (
        <Section title={t('scan.result.triggers')}>
          <RowGroup>
            {shown.map(rowOf)}
            {folded.length > 0 && (
              <FoldingRow
                title={t(`scan.result.folded.${shown.length > 0 ? 'more' : 'all'}`, { total: folded.length })}
                detail={kinds.map((kind) => t(`scan.result.folded.${kind}`)).join(' · ')}
                value={`+${number(foldedSum, 2)}`}
              >
                {folded.map(rowOf)}
              </FoldingRow>
            )}
          </RowGroup>
        </Section>
      )}
      {adjusting && <ToleranceSheet subject={adjusting} scorer={scorer} onClose={() => setAdjusting(null)} />}
    </>
  );
}
