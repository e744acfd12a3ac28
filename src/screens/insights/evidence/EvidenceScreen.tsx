import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import type { Pattern } from '../../../domain/patterns/findings';
import type { PatternSubject } from '../../../domain/patterns/subjects';
import { useFindings, type DiarySource, type FindingsProps } from '../../../hooks/insights/useInsights';
import { useVoice } from '../../../hooks/useVoice';
import { patternWording } from '../../../wording/insights/patternWording';
import { EvidenceHeader } from './EvidenceHeader';
import { FollowedMealRow } from './FollowedMealRow';

function Evidence({ pattern, findings, source }: FindingsProps & { pattern: Pattern }): ReactElement {
  return (
    <FlashList
      data={pattern.evidence.meals}
      CellRendererComponent={ListCell}
      keyExtractor={({ meal }) => meal.id}
      renderItem={({ item }) => (
        <FollowedMealRow exposure={item} isScored={pattern.lift !== null} source={source} />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          <EvidenceHeader pattern={pattern} findings={findings} source={source} />
        </View>
      }
    />
  );
}

type EvidenceScreenProps = StaticScreenProps<{ source: DiarySource; subject: PatternSubject }>;

export function EvidenceScreen({ route }: EvidenceScreenProps): ReactElement {
  const voice = useVoice();
  const { source, subject } = route.params;
  const query = useFindings(source);

  return (
    <Screen title={patternWording(voice).name(subject)} scroll={false}>
      <Loaded query={query}>
        {(findings) => {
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
