import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { VerdictBadge } from '../../../components/VerdictBadge';
import type { Assessment } from '../../../domain/scoring/assessment';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useVoice } from '../../../hooks/useVoice';
import { useTolerances } from '../../../stores/tolerances';
import { wordVerdict } from '../../../wording/scan/wordVerdict';
import { ScoreScale } from './ScoreScale';

export function VerdictCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const levels = useTolerances((state) => state.levels);
  const { verdict, uncertain, score } = assessment;
  useAnnouncement(t(`common.verdicts.${verdict}`));

  const { sentence, caveat } = wordVerdict(assessment, levels, voice);

  return (
    <Card testID="verdict" aria-live="polite">
      <VerdictBadge size="large" verdict={verdict} uncertain={uncertain} />
      <AppText variant="lead">{sentence}</AppText>
      {caveat && <AppText tone="muted">{caveat}</AppText>}
      {verdict !== 'unknown' && <ScoreScale score={score} verdict={verdict} />}
    </Card>
  );
}
