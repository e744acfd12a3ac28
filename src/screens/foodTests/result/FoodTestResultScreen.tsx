import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { momentToAddOn } from '../../../actions/diary/dayContext';
import { removeFoodTest } from '../../../actions/foodTests/changeFoodTest';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import type { FoodTest } from '../../../domain/foodTests/foodTest';
import { levelOffered } from '../../../domain/foodTests/offer';
import type { TestOutcome } from '../../../domain/foodTests/outcome';
import { measureShowing } from '../../../domain/foodTests/rises';
import { phaseOf } from '../../../domain/plan/plan';
import { useFoodTests, useTestOutcome } from '../../../hooks/foodTests/foodTests';
import { usePlanReport, useRunningPlan } from '../../../hooks/plan/plan';
import { useAppNavigation, useLeave } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { showDiaryDay } from '../../../stores/diaryDay';
import {
  wordGrounds,
  wordPassed,
  wordResult,
  wordTestDates,
  wordTestTitle,
} from '../../../wording/foodTests/wordResult';
import { NextTestButton } from '../../plan/NextTestButton';
import { TestChart } from './TestChart';
import { ToleranceOffer } from './ToleranceOffer';

function Result({ outcome }: { outcome: TestOutcome }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const leave = useLeave();
  const { test, result, portionDays, lastDay } = outcome;
  const level = levelOffered(result);
  // A plan applies its results together, so that none turns a food green in the middle of another test.
  const plan = useRunningPlan();
  const { data: report } = usePlanReport(plan);
  const grounds = wordGrounds(outcome, voice);
  const reaction = result.result === 'reaction' ? result : null;
  const lacksCheckIns = result.result === 'unclear' && result.reason === 'fewCheckIns';

  const addCheckIn = async (): Promise<void> =>
    navigation.navigate('Entry', { type: 'symptom', moment: await momentToAddOn(lastDay - 1) });
  const showInDiary = (): void => {
    showDiaryDay(portionDays[0] ?? test.firstDay);
    navigation.popTo('Tabs', { screen: 'Diary' });
  };

  return (
    <>
      <Card>
        <AppText variant="caption" tone="hint" tabular>
          {wordTestDates(outcome, voice)}
        </AppText>
        <AppText role="heading" aria-level={2} variant="title">
          {wordResult(outcome, voice)}
        </AppText>
        {grounds && <AppText>{grounds}</AppText>}
        {reaction?.wentWell && <AppText>{wordPassed({ test, portion: reaction.wentWell }, voice)}</AppText>}
        {result.days.length > 0 && <TestChart days={result.days} measure={measureShowing(reaction?.rise)} />}
        {level && <AppText tone="muted">{t('foodTests.result.hedge')}</AppText>}
        {lacksCheckIns && (
          <Button variant="tonal" label={t('foodTests.result.addCheckIn')} onPress={addCheckIn} />
        )}
      </Card>
      {level && !plan && <ToleranceOffer foodId={test.foodId} level={level} />}
      {level && level !== 'avoid' && plan && <AppText tone="muted">{t('plan.steps.staysOut')}</AppText>}
      {report && phaseOf(report.plan) === 'testing' && <NextTestButton report={report} />}
      <RowGroup>
        <ListRow
          icon="replay"
          title={t('foodTests.result.again')}
          onPress={() =>
            navigation.navigate('StartFoodTest', { foodIds: [test.foodId], amounts: test.amounts })
          }
        />
        <ListRow icon="menu-book" title={t('foodTests.result.showInDiary')} onPress={showInDiary} />
      </RowGroup>
      <Button
        variant="plain"
        icon="delete-outline"
        label={t('foodTests.result.delete')}
        onPress={() => removeFoodTest(test.id).then(leave)}
      />
    </>
  );
}

function ResultOf({ test }: { test: FoodTest }): ReactElement {
  const voice = useVoice();
  return (
    <Screen title={wordTestTitle(test, voice)}>
      <Loaded query={useTestOutcome(test)}>
        {(outcome) =>
          outcome ? (
            <Result outcome={outcome} />
          ) : (
            <EmptyState icon="science" title={voice.t('foodTests.list.running')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function FoodTestResultScreen({ route }: StaticScreenProps<{ testId: string }>): ReactElement {
  const { t } = useTranslation();
  const tests = useFoodTests();
  const test = tests.data?.find(({ id }) => id === route.params.testId);
  if (test) return <ResultOf test={test} />;
  return (
    <Screen title={t('foodTests.title')}>
      <Loaded query={tests}>
        {() => <EmptyState icon="delete-outline" title={t('foodTests.result.gone')} />}
      </Loaded>
    </Screen>
  );
}
