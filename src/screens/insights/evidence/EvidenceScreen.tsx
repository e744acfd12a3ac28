import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import type { DiaryFindings, Pattern, PatternSubject } from '../../../domain/patterns/findings';
import { useInsights, type DiarySource } from '../../../hooks/insights/useInsights';
import { useVoice } from '../../../hooks/useVoice';
import { patternWording } from '../../../wording/insights/patternWording';
import { ExampleNotice } from '../ExampleNotice';
import { Comparison } from './Comparison';
import { FollowedMealRow } from './FollowedMealRow';
import { FoodsBehind } from './FoodsBehind';
import { Judgement } from './Judgement';
import { NextStep } from './NextStep';

interface EvidenceProps {
  pattern: Pattern;
  findings: DiaryFindings;
  source: DiarySource;
}

function Evidence({ pattern, findings, source }: EvidenceProps): ReactElement {
  const { t } = useTranslation();
  // The meals start below the fold, and the list lays them out in one go, so they come a moment later.
  const [headerIsUp, setHeaderIsUp] = useState(false);
  const header = useMemo(
    () => (
      <View className="gap-3 pb-2" onLayout={() => setHeaderIsUp(true)}>
        {source === 'example' && <ExampleNotice />}
        <Judgement pattern={pattern} all={findings.patterns} />
        <Comparison pattern={pattern} allMealsLift={findings.allMealsLift} />
        <FoodsBehind pattern={pattern} />
        {pattern.standsOut && source === 'own' && <NextStep subject={pattern} />}
        <Section title={t('insights.evidence.meals')}>
          <AppText tone="muted">{t('insights.evidence.mealsNote')}</AppText>
        </Section>
      </View>
    ),
    [pattern, findings, source, t],
  );

  return (
    <FlashList
      data={headerIsUp ? pattern.evidence.meals : []}
      CellRendererComponent={ListCell}
      keyExtractor={({ meal }) => meal.id}
      renderItem={({ item }) => <FollowedMealRow followed={item} source={source} />}
      ListHeaderComponent={header}
    />
  );
}

type EvidenceScreenProps = StaticScreenProps<{ source: DiarySource; subject: PatternSubject }>;

export function EvidenceScreen({ route }: EvidenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const { source, subject } = route.params;
  const wording = patternWording(useVoice());
  const query = useInsights(source);

  return (
    <Screen title={wording.name(subject)} scroll={false}>
      <Loaded query={query}>
        {({ findings }) => {
          const pattern = findings.patterns.find(
            ({ kind, key }) => kind === subject.kind && key === subject.key,
          );
          return pattern ? (
            <Evidence pattern={pattern} findings={findings} source={source} />
          ) : (
            <EmptyState icon="insights" title={t('insights.evidence.gone')} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
