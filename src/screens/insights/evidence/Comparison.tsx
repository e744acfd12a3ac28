import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { HIGHEST_POSSIBLE } from '../../../domain/insights/dailySeries';
import { POSSIBLE_LINK_LIFT, type Pattern } from '../../../domain/patterns/findings';
import { useVoice } from '../../../hooks/useVoice';
import { patternWording } from '../../../wording/insights/patternWording';
import { Fact } from '../Fact';

/** On the whole scale, so that a small difference looks small. */
function Bar({ label, score, marked }: { label: string; score: number; marked?: boolean }): ReactElement {
  const { number } = useVoice();
  return (
    <View accessible className="gap-1">
      <View className="flex-row gap-2">
        <AppText tone={marked ? 'ink' : 'muted'} className="flex-1">
          {label}
        </AppText>
        <AppText variant="strong" tabular>
          {number(score, 1)}
        </AppText>
      </View>
      <View className="h-2 rounded-full bg-field">
        <View
          className={`h-2 rounded-full ${marked ? 'bg-symptom' : 'bg-outline'}`}
          style={{ width: `${(score / HIGHEST_POSSIBLE.symptoms) * 100}%` }}
        />
      </View>
    </View>
  );
}

export function Comparison({
  pattern,
  allMealsLift,
}: {
  pattern: Pattern;
  allMealsLift: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const wording = patternWording(useVoice());
  const { otherMeals, usualDelayHours } = pattern.evidence;
  const looksSlight =
    otherMeals.meanAfter !== null && pattern.meanAfter < otherMeals.meanAfter * POSSIBLE_LINK_LIFT;

  return (
    <Section title={t('insights.evidence.comparison')}>
      <RowGroup>
        <View className="gap-3 p-5">
          <Bar
            marked
            label={t('insights.evidence.theseMeals', { total: pattern.exposures })}
            score={pattern.meanAfter}
          />
          {otherMeals.meanAfter !== null && (
            <Bar
              label={t('insights.evidence.otherMeals', { total: otherMeals.count })}
              score={otherMeals.meanAfter}
            />
          )}
          <Bar label={t('insights.evidence.baseline')} score={pattern.baseline} />
          <AppText variant="caption" tone="hint">
            {t('insights.evidence.comparisonNote')}
            {pattern.standsOut && looksSlight && ` ${t('insights.evidence.sharedHours')}`}
          </AppText>
        </View>
        {allMealsLift !== null && (
          <Fact
            icon="bar-chart"
            title={t('insights.pattern.liftSpoken', { lift: wording.lift(pattern.lift) })}
            text={t('insights.evidence.liftText', { lift: wording.lift(allMealsLift) })}
          />
        )}
        {usualDelayHours !== null && (
          <Fact
            icon="schedule"
            title={t('insights.evidence.delay', { count: usualDelayHours })}
            text={t('insights.evidence.delayText')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
