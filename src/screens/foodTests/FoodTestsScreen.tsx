import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeFoodTest } from '../../actions/foodTests/changeFoodTest';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeletableCard } from '../../components/DeletableCard';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListCell } from '../../components/ListCell';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import type { FoodTest } from '../../domain/foodTests/foodTest';
import { phaseOf } from '../../domain/plan/plan';
import { useFoodTests, useTestOutcome } from '../../hooks/foodTests/foodTests';
import { useOpenCard } from '../../hooks/foodTests/useOpenCard';
import { usePlanReport, useRunningPlan } from '../../hooks/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { wordResultBriefly, wordTestDates, wordTestName } from '../../wording/foodTests/wordResult';
import { Checklist } from '../plan/Checklist';
import { NextTestButton } from '../plan/NextTestButton';
import { PlanRow } from '../plan/PlanRow';

function TestRow({ test }: { test: FoodTest }): ReactElement {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const { data: outcome } = useTestOutcome(test);
  const isRunning = outcome === null;
  const name = wordTestName(test, voice);
  const state = outcome ? wordResultBriefly(outcome, voice) : isRunning && voice.t('foodTests.list.running');
  const dates = outcome && wordTestDates(outcome, voice);

  const openCard = useOpenCard();
  const open = (): void =>
    isRunning ? openCard() : navigation.navigate('FoodTestResult', { testId: test.id });
  return (
    <View className="pb-2">
      <DeletableCard
        label={[name, state, dates].filter(Boolean).join(', ')}
        onPress={open}
        onDelete={() => removeFoodTest(test.id)}
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <AppText variant="strong" className="shrink">
              {name}
            </AppText>
            <AppText variant="caption" tone="hint" tabular>
              {dates}
            </AppText>
          </View>
          <AppText tone="muted">{state || ' '}</AppText>
        </View>
        <Icon name="chevron-right" />
      </DeletableCard>
    </View>
  );
}

export function FoodTestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plan = useRunningPlan();
  const { data: report } = usePlanReport(plan && phaseOf(plan) === 'testing' ? plan : null);
  const onChecklist = report?.checklist.flatMap(
    ({ state, outcome }) => (state === 'running' ? report.running : outcome?.test)?.id ?? [],
  );
  const { data, isError, refetch } = useFoodTests();
  const others = data?.filter(({ id }) => !onChecklist?.includes(id));
  const footer = report ? (
    <NextTestButton report={report} />
  ) : (
    <Button label={t('foodTests.start.title')} onPress={() => navigation.navigate('StartFoodTest', {})} />
  );
  return (
    <Screen title={t('foodTests.title')} scroll={false} footer={footer}>
      <Loaded query={{ data: others, isError, refetch }}>
        {(tests) => (
          <FlashList
            data={tests}
            renderItem={({ item }) => <TestRow key={item.id} test={item} />}
            keyExtractor={({ id }) => id}
            CellRendererComponent={ListCell}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <View className="gap-3 pb-3">
                <PlanRow />
                {report && <Checklist checklist={report.checklist} />}
                {report && tests.length > 0 && (
                  <AppText role="heading" aria-level={2} variant="title">
                    {t('plan.checklist.otherTests')}
                  </AppText>
                )}
              </View>
            }
            ListEmptyComponent={
              report ? null : (
                <EmptyState
                  icon="science"
                  title={t('foodTests.list.emptyTitle')}
                  text={t('foodTests.list.emptyText')}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
