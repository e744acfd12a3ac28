import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import type { Pattern } from '../../../domain/patterns/findings';
import type { FindingsProps } from '../../../hooks/insights/useInsights';
import { useVoice } from '../../../hooks/useVoice';
import { patternWording } from '../../../wording/insights/patternWording';
import { wordEvidence } from '../../../wording/insights/wordEvidence';
import { StartTestButton } from '../../foodTests/StartTestButton';
import { ExampleNotice } from '../ExampleNotice';
import { Comparison } from './Comparison';
import { FigureList } from './FigureList';
import { ToleranceLinks } from './ToleranceLinks';

/** All of a pattern's evidence but its meals. */
export function EvidenceHeader({
  pattern,
  findings,
  source,
}: FindingsProps & { pattern: Pattern }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const worded = wordEvidence(pattern, findings, voice);
  const inseparable = patternWording(voice).inseparable(pattern);
  const notes = [
    ...(pattern.lift === null ? [] : [t('insights.evidence.mealsNote')]),
    ...(source === 'own' && pattern.evidence.guessedMeals > 0 ? [t('insights.evidence.guessNote')] : []),
  ];

  return (
    <>
      {source === 'example' && <ExampleNotice />}
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText role="heading" aria-level={2} variant="headline" className="shrink">
            {worded.heading}
          </AppText>
          {pattern.possibleLink && !pattern.standsOut && <Tag label={t('insights.possibleLink')} />}
        </View>
        <AppText>{worded.text}</AppText>
        {inseparable && <Notice icon="link" text={inseparable} />}
        {source === 'own' && <StartTestButton subject={pattern} />}
      </Card>
      <FigureList title={worded.risesTitle} rows={worded.rises} />
      {worded.bars.length > 0 && <Comparison {...worded} />}
      <FigureList title={t('insights.evidence.dishes')} rows={worded.dishes} />
      {source === 'own' && <ToleranceLinks pattern={pattern} />}
      <Section title={t('insights.evidence.meals')}>
        {notes.length > 0 && <AppText tone="muted">{notes.join(' ')}</AppText>}
      </Section>
    </>
  );
}
