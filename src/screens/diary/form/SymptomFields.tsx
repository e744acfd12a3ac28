import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { NO_SYMPTOMS, symptomTotal, UNRATED } from '../../../domain/diary/entries';
import type { EntryForm } from '../../../hooks/diary/useEntryForm';
import { SymptomSliders } from '../controls/SymptomSliders';
import { FINE_ICON } from '../entryLooks';
import { StoolField } from './StoolField';

interface SymptomFieldsProps {
  form: EntryForm;
  stoolFirst: boolean;
}

/** The sliders start unrated. Moving one rates the others as zero, and so does "No symptoms". */
export function SymptomFields({
  form: { draft, set, problemAt },
  stoolFirst,
}: SymptomFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { ratings } = draft;
  const total = symptomTotal(ratings);
  const problem = problemAt('ratings');
  const stool = <StoolField value={draft.stoolForm} onChange={(form) => set('stoolForm', form)} />;

  return (
    <>
      {problem ? <FieldError message={problem} /> : null}
      {stoolFirst && stool}
      <Card flush className="px-5 py-3">
        <View className="flex-row pb-2">
          <Chip
            icon={FINE_ICON}
            label={t('diary.symptom.none')}
            checked={total === 0}
            onPress={() => set('ratings', total === 0 ? UNRATED : NO_SYMPTOMS)}
          />
        </View>
        <SymptomSliders ratings={ratings} onChange={(changed) => set('ratings', changed)} />
      </Card>
      {!stoolFirst && stool}
    </>
  );
}
