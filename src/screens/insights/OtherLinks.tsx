import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { firstIn, OTHER_LINKS } from '../../domain/insights/patternTiers';
import type { DiaryFindings } from '../../domain/patterns/findings';
import type { DiarySource } from '../../hooks/insights/useInsights';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { patternWording } from '../../wording/insights/patternWording';
import { PatternRow } from './PatternRow';

export function OtherLinks({
  findings,
  source,
}: {
  findings: DiaryFindings;
  source: DiarySource;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const wording = patternWording(useVoice());
  const { patterns, allMealsLift } = findings;
  const shown = firstIn(patterns, ...OTHER_LINKS);
  const follows = patterns.some(({ standsOut }) => standsOut);

  return (
    <>
      {shown.length > 0 && (
        <Section title={t(follows ? 'insights.otherLinks' : 'insights.onlyLinks')}>
          <AppText tone="muted">{t('insights.linksNote')}</AppText>
          <RowGroup>
            {shown.map((pattern) => (
              <PatternRow key={pattern.kind + pattern.key} pattern={pattern} all={patterns} source={source} />
            ))}
          </RowGroup>
        </Section>
      )}
      {allMealsLift !== null && (follows || shown.length > 0) && (
        <AppText variant="caption" tone="hint">
          {t('insights.liftNote', { lift: wording.lift(allMealsLift) })}
        </AppText>
      )}
      <Button
        variant="tonal"
        label={t('insights.all.open', { total: patterns.length })}
        onPress={() => navigate('AllPatterns', { source })}
      />
    </>
  );
}
