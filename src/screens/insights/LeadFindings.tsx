import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { firstIn } from '../../domain/insights/patternTiers';
import { whyNothingStandsOut } from '../../domain/insights/whyNothingStandsOut';
import type { DiaryFindings } from '../../domain/patterns/findings';
import type { DiarySource } from '../../hooks/insights/useInsights';
import { Fact } from './Fact';
import { PatternRow } from './PatternRow';

/** The answer that Insights opens with: what stands out, or why nothing does. */
export function LeadFindings({
  findings,
  source,
}: {
  findings: DiaryFindings;
  source: DiarySource;
}): ReactElement {
  const { t } = useTranslation();
  const standingOut = firstIn(findings.patterns, 'standsOut');
  const stress = findings.factors.some(({ factor }) => factor === 'stress') && (
    <Fact icon="bolt" tone="stress" title={t('insights.stress.title')} text={t('insights.stress.text')} />
  );

  if (standingOut.length === 0) {
    const reason = whyNothingStandsOut(findings);
    return (
      <RowGroup>
        <Fact
          icon="insights"
          title={t(`insights.nothing.${reason}.title`)}
          text={t(`insights.nothing.${reason}.text`)}
        />
        {stress}
      </RowGroup>
    );
  }
  return (
    <Section title={t('insights.tiers.standsOut')}>
      <RowGroup>
        {standingOut.map((pattern) => (
          <PatternRow
            key={pattern.kind + pattern.key}
            pattern={pattern}
            all={findings.patterns}
            source={source}
          />
        ))}
        {stress}
      </RowGroup>
      <AppText tone="muted">{t('insights.tierNotes.standsOut')}</AppText>
    </Section>
  );
}
