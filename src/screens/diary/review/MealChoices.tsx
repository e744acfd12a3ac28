import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ClockPicker } from '../../../components/clock/ClockPicker';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { TextField } from '../../../components/TextField';
import type { UsualMeal } from '../../../domain/diary/dayQuestions';
import { clockText } from '../../../domain/diary/days';
import { MAX_MEAL_NAME_LENGTH } from '../../../domain/diary/entries';
import { tidyName } from '../../../domain/diary/mealDraft';
import { nameOfMeal } from '../../../domain/diary/meals';
import type { PartForm } from '../../../hooks/diary/useDayAnswers';
import { shortened } from '../../../wording/voice';

interface MealTimesProps {
  label: string;
  offered: readonly number[];
  minute: number;
  /** False while the user still has to say that this is the time. */
  isSettled?: boolean;
  onChoose: (minute: number) => void;
}

function MealTimes({ label, offered, minute, isSettled = true, onChoose }: MealTimesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <FieldLabel text={label} />
      <View className="flex-row items-center">
        <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-2">
          {[...new Set([...offered, minute])].map((each) => (
            <Chip
              key={each}
              role="radio"
              label={clockText(each)}
              checked={isSettled && each === minute}
              onPress={() => onChoose(each)}
            />
          ))}
        </View>
        <ClockPicker mode="minute" label={t('dayReview.otherTime')} value={minute} onChange={onChoose} />
      </View>
    </View>
  );
}

/** The usual meals to tick, and a field for any other, with a time of its own. Something in between shows the time that it will get. */
export function MealChoices({ questions, answers, problems, onAnswer }: PartForm): ReactElement {
  const { t } = useTranslation();
  const { part, usual, logged, mealMinutes } = questions;
  const { picked, mealMinute, typed, typedMinute } = answers;
  const isBare = usual.length === 0 && !logged.some(({ type }) => type === 'meal');
  const [isTyping, setIsTyping] = useState(isBare);
  const hasMainMeal = usual.some(({ id, ownMinute }) => ownMinute === null && picked.includes(id));
  const isDoubled = problems.includes('typedIsLogged');
  const nameProblem = problems.includes('nameTooLong')
    ? 'nameTooLong'
    : isDoubled
      ? 'alreadyLogged'
      : undefined;

  const usualChip = (meal: UsualMeal): ReactElement => {
    const { id, ownMinute } = meal;
    const name = shortened(nameOfMeal(meal));
    return (
      <Chip
        key={id}
        label={ownMinute === null ? name : `${name} · ${clockText(ownMinute)}`}
        checked={picked.includes(id)}
        onPress={() =>
          onAnswer({ picked: picked.includes(id) ? picked.filter((each) => each !== id) : [...picked, id] })
        }
      />
    );
  };

  return (
    <>
      {(usual.length > 0 || !isTyping) && (
        <View>
          <FieldLabel text={t('dayReview.food')} />
          <View className="flex-row flex-wrap gap-x-2">
            {usual.map(usualChip)}
            {!isTyping && (
              <Chip icon="add" label={t('dayReview.otherFood')} onPress={() => setIsTyping(true)} />
            )}
          </View>
        </View>
      )}
      {hasMainMeal && (
        <MealTimes
          label={t(`dayReview.mealTime.${part}`)}
          offered={mealMinutes}
          minute={mealMinute}
          onChoose={(chosen) => onAnswer({ mealMinute: chosen })}
        />
      )}
      {problems.includes('pickedIsLogged') && <FieldError message={t('diary.problems.alreadyLogged')} />}
      {isTyping && (
        <TextField
          label={isBare ? t(`dayReview.meal.${part}`) : t('dayReview.otherFood')}
          placeholder={t(`dayReview.example.${part}`)}
          autoFocus={!isBare}
          returnKeyType="done"
          value={typed}
          onChangeText={(name) => onAnswer({ typed: name })}
          error={nameProblem && t(`diary.problems.${nameProblem}`, { limit: MAX_MEAL_NAME_LENGTH })}
        />
      )}
      {tidyName(typed) !== '' && (
        <MealTimes
          label={isBare ? t(`dayReview.mealTime.${part}`) : t('dayReview.typedTime')}
          offered={mealMinutes}
          minute={typedMinute ?? mealMinute}
          isSettled={typedMinute !== null || !isDoubled}
          onChoose={(chosen) => onAnswer({ typedMinute: chosen })}
        />
      )}
    </>
  );
}
