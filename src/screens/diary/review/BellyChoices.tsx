import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { clockText } from '../../../domain/diary/days';
import { isRating, type StoolForm } from '../../../domain/diary/entries';
import { StoolScale } from '../controls/StoolScale';
import { SymptomSliders } from '../controls/SymptomSliders';
import type { PartProps } from './partProps';

/** How the part was, unless the diary already says, and its stools. */
export function BellyChoices({ questions, answers, problems, onAnswer }: PartProps): ReactElement {
  const { t } = useTranslation();
  const { belly, ratings, stools } = answers;
  const [isChoosingStool, setIsChoosingStool] = useState(false);
  const feelings = questions.logged.some(isRating) ? [] : (['fine', 'symptoms'] as const);

  const addStool = (form: StoolForm): void => {
    setIsChoosingStool(false);
    onAnswer({ stools: [...stools, form] });
  };

  return (
    <View>
      <FieldLabel text={t('dayReview.belly', { time: clockText(questions.checkInMinute) })} />
      <View className="flex-row flex-wrap gap-x-2">
        {feelings.map((feeling) => (
          <Chip
            key={feeling}
            label={t(`dayReview.${feeling}`)}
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
          label={t('diary.row.stool')}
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
