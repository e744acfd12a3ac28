import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipLine } from '../../../components/ChipLine';
import { FieldLabel } from '../../../components/FieldLabel';
import { IconButton } from '../../../components/IconButton';
import { Segments } from '../../../components/Segments';
import { TextField } from '../../../components/TextField';
import type { Day } from '../../../domain/diary/days';
import { PORTIONS } from '../../../domain/diary/entries';
import { isBlank, tidyName } from '../../../domain/diary/mealDraft';
import { foodIndex } from '../../../domain/looseFood/suggestions';
import { useVoice } from '../../../hooks/useVoice';
import { Completions } from './Completions';
import { ContentsCard } from './ContentsCard';
import type { MealProps } from './mealProps';
import { LinkedScan, LinkScanChip } from './ScanLink';

interface MealFieldsProps extends MealProps {
  mealId: string | null;
  day: Day;
  problem: string | undefined;
  /** Left out for a meal's only food, which goes with the meal. */
  onRemove: (() => void) | undefined;
}

export function MealFields({
  meal,
  mealId,
  day,
  problem,
  onChange,
  onRemove,
}: MealFieldsProps): ReactElement {
  const { t, language } = useVoice();
  return (
    <>
      <View className="flex-row items-end">
        <View className="flex-1">
          <TextField
            label={t('diary.meal.name')}
            placeholder={t('diary.meal.placeholder')}
            autoFocus={isBlank(meal)}
            onFocus={() => foodIndex(language)}
            returnKeyType="done"
            value={meal.mealName}
            onChangeText={(mealName) => onChange({ ...meal, mealName })}
            error={problem}
          />
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            label={t('diary.meal.remove', { name: tidyName(meal.mealName) || t('diary.meal.unnamed') })}
            onPress={onRemove}
          />
        )}
      </View>
      {meal.scanId === null ? (
        // One line, so that the fields below stay put while the completions change.
        <ChipLine>
          {isBlank(meal) && <LinkScanChip meal={meal} onChange={onChange} />}
          <Completions meal={meal} onChange={onChange} />
          {!isBlank(meal) && <LinkScanChip meal={meal} onChange={onChange} />}
        </ChipLine>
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
      {!isBlank(meal) && <ContentsCard meal={meal} mealId={mealId} day={day} onChange={onChange} />}
    </>
  );
}
