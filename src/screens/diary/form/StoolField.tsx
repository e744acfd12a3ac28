import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { FieldFace } from '../../../components/FieldFace';
import { FieldLabel } from '../../../components/FieldLabel';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { STOOL_FORMS, type StoolForm } from '../../../domain/diary/entries';

interface StoolFieldProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

export function StoolField({ value, onChange }: StoolFieldProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const label = t('diary.symptom.stool');
  const nameOf = (form: StoolForm): string => `${form} · ${t(`diary.stoolForms.${form}`)}`;
  const text = value === null ? t('diary.symptom.chooseStool') : nameOf(value as StoolForm);

  const choose = (form: StoolForm | null): void => {
    setChoosing(false);
    onChange(form);
  };

  return (
    <View className="gap-1.5">
      <FieldLabel text={label} />
      <Tappable label={`${label}: ${text}`} onPress={() => setChoosing(true)}>
        <FieldFace icon="expand-more" text={text} isPlaceholder={value === null} />
      </Tappable>
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={label} className="gap-1.5">
            {STOOL_FORMS.map((form) => (
              <ChoiceRow
                key={form}
                title={nameOf(form)}
                checked={value === form}
                onPress={() => choose(form)}
              />
            ))}
            <ChoiceRow
              title={t('diary.symptom.noStool')}
              checked={value === null}
              onPress={() => choose(null)}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}
