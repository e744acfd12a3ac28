import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ClockPicker } from '../../../components/clock/ClockPicker';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { TextField } from '../../../components/TextField';
import { hasMainMeal } from '../../../domain/diary/dayAnswers';
import type { UsualMeal } from '../../../domain/diary/dayQuestions';
import { clockText } from '../../../domain/diary/days';
import { MAX_MEAL_NAME_LENGTH } from '../../../domain/diary/entries';
import { nameOfMeal } from '../../../domain/diary/meals';
import { shortened } from '../../../wording/voice';
import type { PartProps } from './partProps';

function MealTimes({
  questions: { part, mealMinutes },
  answers,
  problems,
  onAnswer,
}: PartProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`dayReview.mealTime.${part}`);
  const minutes = [...new Set([...mealMinutes, answers.mealMinute])];
  return (
    <View>
      <FieldLabel text={label} />
      <View className="flex-row items-center">
        <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-2">
          {minutes.map((minute) => (
            <Chip
              key={minute}
              role="radio"
              label={clockText(minute)}
              checked={minute === answers.mealMinute}
              onPress={() => onAnswer({ mealMinute: minute })}
            />
          ))}
        </View>
        <ClockPicker
          mode="minute"
          label={t('dayReview.otherTime')}
          value={answers.mealMinute}
          onChange={(mealMinute) => onAnswer({ mealMinute })}
        />
      </View>
      {problems.includes('future') && <FieldError message={t('diary.problems.future')} />}
    </View>
  );
}

/** The usual meals to tick, and a field for any other. Something in between shows the time that it will get. */
export function MealChoices(props: PartProps): ReactElement {
  const { t } = useTranslation();
  const { questions, answers, problems, onAnswer } = props;
  const { part, usual, logged } = questions;
  const { picked, typed } = answers;
  const isBare = usual.length === 0 && !logged.some(({ type }) => type === 'meal');
  const [isTyping, setIsTyping] = useState(isBare);
  const nameProblem = problems.find((problem) => problem === 'nameTooLong' || problem === 'alreadyLogged');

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
      {hasMainMeal(questions, answers) && <MealTimes {...props} />}
    </>
  );
}
