import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { STOOL_FORMS, type StoolForm } from '../../../domain/diary/entries';

/** A narrow screen breaks the line between these, so that no form stands alone. */
const HALVES = [STOOL_FORMS.slice(0, 4), STOOL_FORMS.slice(4)];

/** The Bristol scale in one line, a word for each form. */
export function StoolScale({ onChoose }: { onChoose: (form: StoolForm) => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap rounded-entry bg-field">
      {HALVES.map((forms) => (
        <View key={forms[0]} className="shrink flex-row flex-wrap" style={{ flexGrow: forms.length }}>
          {forms.map((form) => (
            <Tappable
              key={form}
              label={t('diary.stool.choice', {
                form,
                word: t(`diary.stool.words.${form}`),
                description: t(`diary.stoolForms.${form}`),
              })}
              onPress={() => onChoose(form)}
              className="grow items-center justify-center py-2"
            >
              <AppText variant="strong" tabular>
                {form}
              </AppText>
              <AppText variant="caption" tone="muted">
                {t(`diary.stool.words.${form}`)}
              </AppText>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}
