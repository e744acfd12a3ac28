import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { otherLinks } from '../../domain/insights/patternTiers';
import { JUDGED_DAYS } from '../../domain/patterns/findings';
import type { FindingsProps } from '../../hooks/insights/useInsights';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { patternWording } from '../../wording/insights/patternWording';
import { PatternLine } from './PatternRows';

/** The possible links that don't stand out, the way to all patterns, and what it all rests on. */
export function OtherLinks({ findings, source }: FindingsProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const { navigate } = useAppNavigation();
  const { patterns, allMealsLift, mealCounts, loggedDays } = findings;
  const { distinct, lift } = patternWording(voice);
  const shown = distinct(otherLinks(patterns));

  return (
    <>
      {shown.length > 0 && allMealsLift !== null && (
        <Section title={t('insights.tiers.couldBeChance')}>
          <AppText variant="caption" tone="muted">
            {t('insights.linksNote', { lift: lift(allMealsLift) })}
          </AppText>
          <RowGroup>
            {shown.map((pattern) => (
              <PatternLine
                key={pattern.kind + pattern.key}
                pattern={pattern}
                all={patterns}
                source={source}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {patterns.length > 0 && (
        <Button
          variant="tonal"
          label={t('insights.all.open', { total: patterns.length })}
          onPress={() => navigate('AllPatterns', { source })}
        />
      )}
      {mealCounts.followedUp > 0 && (
        <AppText variant="caption" tone="hint">
          {t(mealCounts.followedUp < mealCounts.total ? 'insights.basis' : 'insights.basisAll', {
            followedUp: mealCounts.followedUp,
            count: mealCounts.total,
          })}
          {loggedDays > JUDGED_DAYS && ` ${t('insights.recent', { days: JUDGED_DAYS })}`}
        </AppText>
      )}
    </>
  );
}
