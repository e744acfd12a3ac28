import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NO_SYMPTOMS, SYMPTOMS, symptomTotal, type Ratings } from '../../../domain/diary/entries';
import { LevelSlider } from './LevelSlider';

interface SymptomSlidersProps {
  ratings: Ratings;
  onChange: (ratings: Ratings) => void;
}

/** Moving one while all are unrated rates the others as zero. */
export function SymptomSliders({ ratings, onChange }: SymptomSlidersProps): ReactElement {
  const { t } = useTranslation();
  const others = symptomTotal(ratings) === null ? NO_SYMPTOMS : ratings;
  return (
    <View>
      {SYMPTOMS.map((symptom) => (
        <LevelSlider
          key={symptom}
          label={t(`diary.symptoms.${symptom}`)}
          tone="symptom"
          value={ratings[symptom]}
          onChange={(level) => onChange({ ...others, [symptom]: level })}
        />
      ))}
      <AppText variant="caption" tone="hint" className="pb-1">
        {t('diary.symptom.scale')}
      </AppText>
    </View>
  );
}
