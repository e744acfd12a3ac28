import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '../../components/FieldLabel';
import { Segments } from '../../components/Segments';
import { WEEKS, type Plan } from '../../domain/plan/plan';
import { useVoice } from '../../hooks/useVoice';

interface WeeksChoiceProps {
  weeks: Plan['weeks'];
  onChange: (weeks: Plan['weeks']) => unknown;
}

export function WeeksChoice({ weeks, onChange }: WeeksChoiceProps): ReactElement {
  const { t } = useVoice();
  const options = WEEKS.map((value) => ({ value, label: String(value) }));
  return (
    <View className="gap-1.5">
      <FieldLabel text={t('plan.start.weeks')} />
      <Segments label={t('plan.start.weeks')} options={options} value={weeks} onChange={onChange} />
    </View>
  );
}
