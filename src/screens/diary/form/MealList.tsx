import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { dayOf } from '../../../domain/diary/days';
import { BLANK_MEAL, isBlank, tidyName, type MealDraft } from '../../../domain/diary/mealDraft';
import type { EntryForm } from '../../../hooks/diary/useEntryForm';
import { MealFields } from './MealFields';

interface FoldedMealProps {
  meal: MealDraft;
  problem: string | undefined;
  onOpen: () => void;
  onRemove: () => void;
}

function FoldedMeal({ meal, problem, onOpen, onRemove }: FoldedMealProps): ReactElement {
  const { t } = useTranslation();
  const name = tidyName(meal.mealName) || t('diary.meal.unnamed');
  const portion = t(`diary.portions.${meal.portion}`);
  return (
    <>
      <View className="flex-row items-center rounded-entry border border-divider bg-card">
        <Tappable
          label={`${name}, ${portion}`}
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-3 py-2 pl-4"
        >
          <Icon name="edit" size={18} />
          <AppText variant="strong" numberOfLines={2} className="flex-1">
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {portion}
          </AppText>
        </Tappable>
        <IconButton icon="close" label={t('diary.meal.remove', { name })} onPress={onRemove} />
      </View>
      {problem ? <FieldError message={problem} /> : null}
    </>
  );
}

/** The foods that are logged together. One is open for editing; the others are folded to a row. */
export function MealList({ form: { draft, set, problemAt } }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const { meals } = draft;
  const [openIndex, setOpenIndex] = useState(meals.length - 1);
  const openMeal = meals[openIndex] ?? BLANK_MEAL;

  const show = (next: MealDraft[], open: MealDraft): void => {
    const kept = next.filter((meal) => meal === open || !isBlank(meal));
    set('meals', kept);
    setOpenIndex(kept.indexOf(open));
  };

  const addAnother = (): void => {
    const fresh = { ...BLANK_MEAL };
    show([...meals, fresh], fresh);
  };

  const remove = (meal: MealDraft): void => {
    const others = meals.filter((each) => each !== meal);
    show(others, meal === openMeal ? others.at(-1)! : openMeal);
  };

  return (
    <>
      {meals.map((meal, index) => (
        <View key={index} className="gap-2">
          {index === openIndex ? (
            <MealFields
              meal={meal}
              mealId={draft.mealId}
              day={dayOf(draft.moment)}
              onRemove={meals.length > 1 ? () => remove(meal) : undefined}
              problem={problemAt(`meals.${index}`)}
              onChange={(changed) =>
                set(
                  'meals',
                  meals.map((each, at) => (at === index ? changed : each)),
                )
              }
            />
          ) : (
            <FoldedMeal
              meal={meal}
              problem={problemAt(`meals.${index}`)}
              onOpen={() => show(meals, meal)}
              onRemove={() => remove(meal)}
            />
          )}
        </View>
      ))}
      {!isBlank(openMeal) && (
        <Button variant="tonal" icon="add" label={t('diary.meal.another')} onPress={addAnother} />
      )}
    </>
  );
}
