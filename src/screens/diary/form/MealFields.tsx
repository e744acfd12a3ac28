import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { Segments } from '../../../components/Segments';
import { TextField } from '../../../components/TextField';
import { PORTIONS } from '../../../domain/diary/entries';
import { isBlank, isSameDish, renamed } from '../../../domain/diary/mealDraft';
import { useCompletions } from '../../../hooks/diary/earlierMeals';
import { ContentChips } from './ContentChips';
import { type MealProps, LinkedScan, LinkScanChip } from './ScanLink';

function Completions({ meal, onChange }: MealProps): ReactElement[] {
  return useCompletions(meal.mealName)
    .filter(({ mealName, scanId }) => scanId !== null || !isSameDish(mealName, meal.mealName))
    .map((earlier) => (
      <Chip
        key={earlier.mealName}
        icon="history"
        label={earlier.mealName}
        onPress={() => onChange({ ...earlier, corrections: renamed(meal, earlier.mealName).corrections })}
      />
    ));
}

export function MealFields({
  meal,
  problem,
  onChange,
}: MealProps & { problem: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('diary.meal.name')}
        placeholder={t('diary.meal.placeholder')}
        autoFocus={isBlank(meal)}
        returnKeyType="done"
        value={meal.mealName}
        onChangeText={(name) => onChange(renamed(meal, name))}
        error={problem}
      />
      {meal.scanId === null ? (
        // One line, so that the fields below stay put while the completions change.
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-5 -my-1 grow-0"
          contentContainerClassName="gap-2 px-5"
        >
          <LinkScanChip meal={meal} onChange={onChange} />
          <Completions meal={meal} onChange={onChange} />
        </ScrollView>
      ) : (
        <LinkedScan scanId={meal.scanId} meal={meal} onChange={onChange} />
      )}
      <View className="gap-1.5 pb-1">
        <FieldLabel text={t('diary.meal.portion')} />
        <Segments
          label={t('diary.meal.portion')}
          options={PORTIONS.map((value) => ({ value, label: t(`diary.portions.${value}`) }))}
          value={meal.portion}
          onChange={(portion) => onChange({ ...meal, portion })}
        />
      </View>
      <ContentChips meal={meal} onChange={onChange} />
    </>
  );
}
