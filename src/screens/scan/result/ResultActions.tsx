import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import type { Food } from '../../../domain/foods/catalogue';
import type { Scorer, TriggerMatch } from '../../../domain/scoring/assessment';
import { subjectsBehind, type SubjectChoice } from '../../../domain/tolerances/subjects';
import { useHasLargeText } from '../../../hooks/screenRoom';
import { useTolerances } from '../../../stores/tolerances';
import { ToleranceSheet } from '../../tolerances/ToleranceSheet';

interface ResultActionsProps {
  scorer: Scorer;
  matches: readonly TriggerMatch[];
  /** The one food that the result is about. */
  food?: Food;
  onLog: () => void;
}

/** The footer of a result. */
export function ResultActions({ scorer, matches, food, onLog }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const levels = useTolerances((state) => state.levels);
  const hasLargeText = useHasLargeText();
  // Fixed when the sheet opens, so that its chips stay put while levels change.
  const [adjusting, setAdjusting] = useState<SubjectChoice | null>(null);
  return (
    <View className={`gap-2 ${hasLargeText ? 'flex-col' : 'flex-row'}`}>
      <Button
        variant="tonal"
        label={t('scan.result.adjust')}
        onPress={() => setAdjusting(subjectsBehind(matches, levels, food))}
        className="shrink grow"
      />
      <Button label={t('scan.result.logAsEaten')} onPress={onLog} className="shrink grow" />
      {adjusting && <ToleranceSheet {...adjusting} scorer={scorer} onClose={() => setAdjusting(null)} />}
    </View>
  );
}
