import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import type { TypedLookup } from '../../../hooks/scan/useTypedLookup';
import { FoodsThatFit } from './FoodsThatFit';
import { ShareListButton } from './ShareListButton';
import { SuggestionRows } from './SuggestionRows';

/** Takes the camera's place while the search is open. */
export function Suggestions({ lookup }: { lookup: TypedLookup }): ReactElement {
  const { t } = useTranslation();
  const { suggestions, choose } = lookup;
  return (
    <View className="flex-1">
      {/* On a short screen the page scrolls too, and a long list must not push the field off it. */}
      <ScrollView
        nestedScrollEnabled
        role="group"
        aria-label={t(suggestions ? 'scan.food.suggestions' : 'scan.fit.title')}
        keyboardShouldPersistTaps="handled"
        className="absolute inset-0"
      >
        {!suggestions ? (
          <Section
            title={t('scan.fit.title')}
            action={
              <View className="-my-2">
                <ShareListButton extent="all" />
              </View>
            }
          >
            <FoodsThatFit />
          </Section>
        ) : suggestions.length > 0 ? (
          <SuggestionRows suggestions={suggestions} onChoose={choose} />
        ) : (
          <AppText tone="muted">{t('scan.food.noSuggestions')}</AppText>
        )}
      </ScrollView>
    </View>
  );
}
