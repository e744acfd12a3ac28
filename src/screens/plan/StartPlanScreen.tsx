import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { startPlan } from '../../actions/plan/changePlan';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ClockPicker } from '../../components/clock/ClockPicker';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { dateOfDay } from '../../domain/diary/days';
import { MOST_DAYS_BACK, USUAL_WEEKS, type Plan } from '../../domain/plan/plan';
import { useOpenCard } from '../../hooks/foodTests/useOpenCard';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { WeeksChoice } from './WeeksChoice';

export function StartPlanScreen(): ReactElement {
  const { t, date } = useVoice();
  const today = useCurrentDay();
  const toDiary = useOpenCard();
  const [firstDay, setFirstDay] = useState(today);
  const [weeks, chooseWeeks] = useState<Plan['weeks']>(USUAL_WEEKS);
  const isTooEarly = firstDay < today - MOST_DAYS_BACK;

  const footer = (
    <Button
      label={t('plan.start.begin')}
      disabled={isTooEarly}
      onPress={() => startPlan(firstDay, weeks).then(toDiary)}
    />
  );
  return (
    <Screen title={t('plan.title')} footer={footer}>
      <Notice text={t('plan.start.warning')} />
      <Card>
        <Bullets items={[t('plan.start.leavingOut'), t('plan.start.testing'), t('plan.start.ownDiet')]} />
      </Card>
      <View className="gap-1.5">
        <FieldLabel text={t('plan.start.firstDay')} />
        <ClockPicker
          mode="day"
          label={t('plan.start.firstDay')}
          value={firstDay}
          text={date(dateOfDay(firstDay))}
          lastDay={today}
          onChange={setFirstDay}
        />
        {isTooEarly && <FieldError message={t('plan.start.tooEarly')} />}
      </View>
      <WeeksChoice weeks={weeks} onChange={chooseWeeks} />
    </Screen>
  );
}
