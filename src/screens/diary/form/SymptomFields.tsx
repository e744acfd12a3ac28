import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { NO_SYMPTOMS, SYMPTOMS, symptomTotal, UNRATED } from '../../../domain/diary/entries';
import type { EntryForm } from '../../../hooks/diary/useEntryForm';
import { LevelSlider } from '../controls/LevelSlider';
import { FINE_ICON } from '../entryLooks';
import { StoolField } from './StoolField';

/** The sliders start unrated. Moving one rates the others as zero, and so does "No symptoms". */
export function SymptomFields({ form: { draft, set, problemAt } }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const { ratings } = draft;
  const total = symptomTotal(ratings);
  const problem = problemAt('ratings');

  return (
    <>
      {problem ? <FieldError message={problem} /> : null}
      <Card flush className="px-5 py-3">
        <View className="flex-row pb-2">
          <Chip
            icon={FINE_ICON}
            label={t('diary.symptom.none')}
            checked={total === 0}
            onPress={() => set('ratings', total === 0 ? UNRATED : NO_SYMPTOMS)}
          />
        </View>
        {SYMPTOMS.map((symptom) => (
          <LevelSlider
            key={symptom}
            label={t(`diary.symptoms.${symptom}`)}
            tone="symptom"
            value={ratings[symptom]}
            onChange={(level) =>
              set('ratings', { ...(total === null ? NO_SYMPTOMS : ratings), [symptom]: level })
            }
          />
        ))}
        <AppText variant="caption" tone="hint" className="pb-1">
          {t('diary.symptom.scale')}
        </AppText>
      </Card>
      <StoolField value={draft.stoolForm} onChange={(form) => set('stoolForm', form)} />
    </>
  );
}
