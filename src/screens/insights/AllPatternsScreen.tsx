import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCell } from '../../components/ListCell';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { inTiers } from '../../domain/insights/patternTiers';
import { useFindings, type DiarySource } from '../../hooks/insights/useInsights';
import { ExampleNotice } from './ExampleNotice';
import { PatternLine } from './PatternRows';

export function AllPatternsScreen({ route }: StaticScreenProps<{ source: DiarySource }>): ReactElement {
  const { t } = useTranslation();
  const { source } = route.params;
  const query = useFindings(source);
  const patterns = query.data?.patterns;
  const items = useMemo(
    () => inTiers(patterns ?? []).flatMap((each) => [each.tier, ...each.patterns]),
    [patterns],
  );

  return (
    <Screen title={t('insights.all.title')} scroll={false}>
      <Loaded query={query}>
        {(findings) => (
          <FlashList
            data={items}
            CellRendererComponent={ListCell}
            getItemType={(item) => typeof item}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.kind + item.key)}
            ListHeaderComponent={source === 'example' ? ExampleNotice : null}
            renderItem={({ item }) => (
              <View className="pb-1">
                {typeof item === 'string' ? (
                  <Section title={t(`insights.tiers.${item}`)}>
                    <AppText tone="muted" className="-mt-1 pb-1">
                      {t(`insights.tierNotes.${item}`)}
                    </AppText>
                  </Section>
                ) : (
                  <View className="rounded-entry bg-card">
                    <PatternLine pattern={item} all={findings.patterns} source={source} />
                  </View>
                )}
              </View>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
