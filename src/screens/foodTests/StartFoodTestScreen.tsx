import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { startFoodTest } from '../../actions/foodTests/changeFoodTest';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Amounts } from '../../domain/foodTests/foodTest';
import { firstDayFor } from '../../domain/foodTests/testDays';
import type { Challenge } from '../../domain/plan/plan';
import { useStanding, useTestStart } from '../../hooks/foodTests/foodTests';
import { useOpenCard } from '../../hooks/foodTests/useOpenCard';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { wordTestTitle } from '../../wording/foodTests/wordResult';
import { wordFirstPortion, wordPlan } from '../../wording/foodTests/wordTest';
import { wordFood } from '../../wording/tolerances/wordTolerances';
import { SkipButton } from '../plan/SkipButton';
import { AmountFields } from './AmountFields';
import { FoodChoice } from './FoodChoice';

/** Without `foodIds`, it offers every usual test food. A `challenge` of the plan can be skipped. */
type Props = StaticScreenProps<{ foodIds?: readonly string[]; amounts?: Amounts; challenge?: Challenge }>;

export function StartFoodTestScreen({ route: { params } }: Props): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const toDiary = useOpenCard();
  const today = useCurrentDay();
  const start = useTestStart();
  const standing = useStanding();
  const [foodId, setFoodId] = useState(params.foodIds?.[0] ?? null);
  const [amounts, setAmounts] = useState<Amounts>(params.amounts ?? {});
  const [isStarting, setStarting] = useState(false);

  const begin = async (chosen: string): Promise<void> => {
    // Its own test must not flash by as the other one that is under way.
    setStarting(true);
    if (await startFoodTest(chosen, amounts)) toDiary();
    else setStarting(false);
  };

  if (standing && standing.step.kind !== 'over' && !isStarting) {
    const text = t('foodTests.start.busy', { food: wordFood(standing.test.foodId, voice) });
    return (
      <Screen title={t('foodTests.start.title')}>
        <EmptyState icon="science" title={t('foodTests.start.busyTitle')} text={text}>
          <Button label={t('foodTests.start.toDiary')} onPress={toDiary} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t('foodTests.start.begin')}
      disabled={!foodId || !start.data}
      onPress={() => foodId && begin(foodId)}
    />
  );
  return (
    <Screen title={t('foodTests.start.title')} footer={footer}>
      <Loaded query={start}>
        {({ recent, earlierTests, wasWarned }) => {
          const firstDay = foodId ? firstDayFor(foodId, recent, today, earlierTests) : today;
          return (
            <>
              {!wasWarned && (
                <Notice title={t('foodTests.start.warningTitle')} text={t('foodTests.start.warning')} />
              )}
              <FoodChoice offered={params.foodIds} chosen={foodId} onChoose={setFoodId} />
              {foodId && (
                <Card>
                  <AppText role="heading" aria-level={2} variant="title">
                    {wordTestTitle({ foodId }, voice)}
                  </AppText>
                  <Bullets items={wordPlan(foodId, firstDay, today, voice)} />
                  <AppText variant="strong">{wordFirstPortion(firstDay, today, voice)}</AppText>
                </Card>
              )}
              {params.challenge && <SkipButton challenge={params.challenge} />}
              {foodId && <AmountFields foodId={foodId} amounts={amounts} onChange={setAmounts} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
