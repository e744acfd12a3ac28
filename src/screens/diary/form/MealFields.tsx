import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipLine } from '../../../components/ChipLine';
import { FieldLabel } from '../../../components/FieldLabel';
import { IconButton } from '../../../components/IconButton';
import { Segments } from '../../../components/Segments';
import { TextField } from '../../../components/TextField';
import { isSameDish } from '../../../domain/diary/dishAnswers';
import { PORTIONS } from '../../../domain/diary/entries';
import { completedWith, isBlank, linkedTo, tidyName } from '../../../domain/diary/mealDraft';
import { useCompletions } from '../../../hooks/diary/earlierMeals';
import { useScansNamed } from '../../../hooks/diary/useLinkableScans';
import { mealNameOfScan } from '../../../wording/scan/wordScans';
import { ContentsCard } from './ContentsCard';
import type { MealProps } from './mealProps';
import { LinkedScan, LinkScanChip } from './ScanLink';

/** Earlier foods and scanned products whose name holds what was typed. */
function Completions({ meal, onChange }: MealProps): ReactElement {
  const { t } = useTranslation();
  const earlier = useCompletions(meal.mealName).filter(
    ({ mealName, scanId }) => scanId !== null || !isSameDish(mealName, meal.mealName),
  );
  const products = useScansNamed(meal.mealName).filter(
    (scan) =>
      !earlier.some(({ mealName, scanId }) => scanId !== null && isSameDish(mealName, mealNameOfScan(scan))),
  );
  return (
    <>
      {earlier.map((food) => (
        <Chip
          key={food.mealName}
          icon="history"
          label={food.mealName}
          onPress={() => onChange(completedWith(meal, food))}
        />
      ))}
      {products.map((scan) => (
        <Chip
          key={scan.id}
          icon="qr-code-scanner"
          label={mealNameOfScan(scan)}
          spoken={t('diary.meal.scanned', { name: mealNameOfScan(scan) })}
          onPress={() => onChange(linkedTo({ ...meal, mealName: '' }, scan, mealNameOfScan(scan)))}
        />
      ))}
    </>
  );
}

interface MealFieldsProps extends MealProps {
  mealId: string | null;
  problem: string | undefined;
  /** Left out for a meal's only food, which goes with the meal. */
  onRemove: (() => void) | undefined;
}

export function MealFields({ meal, mealId, problem, onChange, onRemove }: MealFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
<View className="flex-row items-end"><View className="flex-1"><TextField
        label={t('diary.meal.name')}
        placeholder={t('diary.meal.placeholder')}
        autoFocus={isBlank(meal)}
        returnKeyType="done"
        value={meal.mealName}
        onChangeText={(mealName) => onChange({ ...meal, mealName })}
        error={problem}
      /></View>{onRemove && <IconButton icon="close" label={t('diary.meal.remove', { name: tidyName(meal.mealName) || t('diary.meal.unnamed') })} onPress={onRemove} />}</View>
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
      {!isBlank(meal) && <ContentsCard meal={meal} mealId={mealId} onChange={onChange} />}
    </>
  );
}
