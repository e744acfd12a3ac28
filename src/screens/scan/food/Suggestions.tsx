import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { TypedLookup } from '../../../hooks/scan/useTypedLookup';
import { SuggestionRows } from './SuggestionRows';

/** Takes the camera's place while a food is typed. */
export function Suggestions({ lookup }: { lookup: TypedLookup }): ReactElement {
  const { t } = useTranslation();
  const { suggestions, choose } = lookup;
  return (
    <ScrollView
      role="group"
      aria-label={t('scan.food.suggestions')}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
    >
      {suggestions?.length ? (
        <SuggestionRows suggestions={suggestions} onChoose={choose} />
      ) : (
        <AppText tone="muted">{t('scan.food.noSuggestions')}</AppText>
      )}
    </ScrollView>
  );
}
