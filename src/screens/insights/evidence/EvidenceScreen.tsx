import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import type { Pattern, PatternSubject } from '../../../domain/patterns/findings';
import { useInsights, type DiarySource, type FindingsProps } from '../../../hooks/insights/useInsights';
import { useVoice } from '../../../hooks/useVoice';
import { patternWording } from '../../../wording/insights/patternWording';
import { EvidenceHeader } from './EvidenceHeader';
import { FollowedMealRow } from './FollowedMealRow';

function Evidence({ pattern, findings, source }: FindingsProps & { pattern: Pattern }): ReactElement {
  // The meals start below the fold, and the list lays them out in one go, so they come a moment later.
  const [headerIsUp, setHeaderIsUp] = useState(false);
  const header = useMemo(
    () => (
      <View className="gap-3 pb-2" onLayout={() => setHeaderIsUp(true)}>
        <EvidenceHeader pattern={pattern} findings={findings} source={source} />
      </View>
    ),
    [pattern, findings, source],
  );

  return (
    <FlashList
      data={headerIsUp ? pattern.evidence.meals : []}
      CellRendererComponent={ListCell}
      keyExtractor={({ meal }) => meal.id}
      renderItem={({ item }) => <FollowedMealRow exposure={item} source={source} />}
      ListHeaderComponent={header}
    />
  );
}

type EvidenceScreenProps = StaticScreenProps<{ source: DiarySource; subject: PatternSubject }>;

export function EvidenceScreen({ route }: EvidenceScreenProps): ReactElement {
  const voice = useVoice();
  const { source, subject } = route.params;
  const query = useInsights(source);

  return (
    <Screen title={patternWording(voice).name(subject)} scroll={false}>
      <Loaded query={query}>
        {({ findings }) => {
          const pattern = findings.patterns.find(
            ({ kind, key }) => kind === subject.kind && key === subject.key,
          );
          return pattern ? (
            <Evidence pattern={pattern} findings={findings} source={source} />
          ) : (
            <EmptyState icon="insights" title={voice.t('insights.evidence.gone')} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
