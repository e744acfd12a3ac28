import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ClockPicker } from '../../../components/clock/ClockPicker';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { hasCheckIn } from '../../../domain/diary/dayAnswers';
import { clockText, minuteOfDay } from '../../../domain/diary/days';
import { isRating, symptomTotal, type StoolForm } from '../../../domain/diary/entries';
import type { PartForm } from '../../../hooks/diary/useDayAnswers';
import { StoolScale } from '../controls/StoolScale';
import { SymptomSliders } from '../controls/SymptomSliders';

/** How the part was, and its stools. What the diary already has is asked for as "more" and "another". */
export function BellyChoices({ questions, answers, checkIn, problems, onAnswer }: PartForm): ReactElement {
  const { t } = useTranslation();
  const { belly, ratings, stools } = answers;
  const [isChoosingStool, setIsChoosingStool] = useState(false);
  const totals = questions.logged.filter(isRating).map(symptomTotal);
  const feelings = totals.at(-1) === 0 ? (['symptoms'] as const) : (['fine', 'symptoms'] as const);
  const labels = {
    fine: t(totals.length > 0 ? 'dayReview.fineAgain' : 'dayReview.fine'),
    symptoms: t(totals.some(Boolean) ? 'dayReview.moreSymptoms' : 'dayReview.symptoms'),
  };
  const hasStool =
    stools.length > 0 ||
    questions.logged.some((entry) => entry.type === 'symptom' && entry.stoolForm !== null);

  const addStool = (form: StoolForm): void => {
    setIsChoosingStool(false);
    onAnswer({ stools: [...stools, form] });
  };

  return (
    <View>
      <View className="-mt-3 min-h-touch flex-row flex-wrap content-center items-center justify-between">
        <FieldLabel text={t('dayReview.belly', { time: clockText(minuteOfDay(checkIn)) })} />
        {hasCheckIn(answers) && (
          <ClockPicker
            mode="minute"
            label={t('dayReview.otherBellyTime')}
            value={minuteOfDay(checkIn)}
            onChange={(checkInMinute) => onAnswer({ checkInMinute })}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {feelings.map((feeling) => (
          <Chip
            key={feeling}
            label={labels[feeling]}
            checked={belly === feeling}
            onPress={() => onAnswer({ belly: belly === feeling ? null : feeling })}
          />
        ))}
        {stools.map((form, index) => (
          <Chip
            key={index}
            label={t('diary.row.stoolForm', { form: t(`diary.stool.words.${form}`).toLowerCase() })}
            checked
            onPress={() => onAnswer({ stools: stools.filter((_, at) => at !== index) })}
          />
        ))}
        <Chip
          icon={isChoosingStool ? 'expand-less' : 'add'}
          label={t(hasStool ? 'dayReview.anotherStool' : 'diary.row.stool')}
          onPress={() => setIsChoosingStool(!isChoosingStool)}
        />
      </View>
      {isChoosingStool && (
        <View className="-mx-3 py-1">
          <StoolScale onChoose={addStool} />
        </View>
      )}
      {belly === 'symptoms' && (
        <View className="gap-2 pt-2">
          {problems.includes('sliderUnmoved') && <FieldError message={t('diary.problems.sliderUnmoved')} />}
          <SymptomSliders ratings={ratings} onChange={(changed) => onAnswer({ ratings: changed })} />
        </View>
      )}
    </View>
  );
}
