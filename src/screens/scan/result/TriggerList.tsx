import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { Scorer, TriggerMatch } from '../../../domain/scoring/assessment';
import type { ToleranceSubject } from '../../../domain/tolerances/subjects';
import type { WordedMatch } from '../../../wording/scan/wordMatch';
import { ToleranceSheet } from '../../tolerances/ToleranceSheet';
import { TriggerRow } from './TriggerRow';

interface TriggerListProps {
  scorer: Scorer;
  matches: readonly TriggerMatch[];
  word: (match: TriggerMatch) => WordedMatch;
}

export function TriggerList({ scorer, matches, word }: TriggerListProps): ReactElement {
  const { t } = useTranslation();
  const [adjusting, setAdjusting] = useState<ToleranceSubject | null>(null);
  return (
    <>
      {matches.length > 0 && (
        <Section title={t('scan.result.triggers')}>
          <RowGroup>
            {matches.map((match) => (
              <TriggerRow
                key={`${match.foodId} ${match.token}`}
                match={match}
                worded={word(match)}
                onAdjust={setAdjusting}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {adjusting && <ToleranceSheet subject={adjusting} scorer={scorer} onClose={() => setAdjusting(null)} />}
    </>
  );
}
