import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { NO_SYMPTOMS, SYMPTOM_TAGS, symptomTotal, UNRATED } from '../../../domain/diary/entries';
import { toggledSymptomTag } from '../../../domain/diary/tags';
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
  const { ratings, symptomTags } = draft;
  // Only the end of a day tells that it had no stool, so here that can only be taken back.
  const [offeredTags] = useState(() =>
    SYMPTOM_TAGS.filter((tag) => tag !== 'no-stool' || symptomTags.includes(tag)),
  );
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
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {offeredTags.map((tag) => (
          <Chip
            key={tag}
            label={t(`diary.symptomTags.${tag}`)}
            checked={symptomTags.includes(tag)}
            onPress={() => set('symptomTags', toggledSymptomTag(symptomTags, tag))}
          />
        ))}
      </View>
      {!stoolFirst && stool}
    </>
  );
}
