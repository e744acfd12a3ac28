import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { FODMAP_GROUPS, type FodmapGroup } from '../../../domain/fodmapGroups';
import type { Scan } from '../../../domain/scan/scan';
import { useAssessment } from '../../../hooks/scan/useAssessment';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { AiAnalysisPanel } from '../../premium/AiAnalysisPanel';
import { ToleranceSheet } from '../../tolerances/ToleranceSheet';
import { ListOrigin } from '../lookup/ListOrigin';
import { MarkedLabel } from './MarkedLabel';
import { ResultEnd } from './ResultEnd';
import { TriggerRow } from './TriggerRow';
import { UncertainBanner } from './UncertainBanner';
import { UnmatchedIngredients } from './UnmatchedIngredients';
import { VerdictCard } from './VerdictCard';

export function ScoredScan({ scan, title }: { scan: Scan; title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reading, assessment } = useAssessment(scan);
  const { matches, unmatchedTokens } = assessment;
  const [adjusting, setAdjusting] = useState<FodmapGroup | null>(null);
  const groupsOnLabel = FODMAP_GROUPS.filter((group) =>
    matches.some((match) => match.groups.includes(group)),
  );

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="tonal"
        label={t('scan.result.adjust')}
        onPress={() => setAdjusting(matches[0]?.group ?? FODMAP_GROUPS[0])}
        className="shrink grow"
      />
      <Button
        label={t('scan.result.logAsEaten')}
        onPress={() => navigation.navigate('Entry', { type: 'meal', scanId: scan.id })}
        className="shrink grow"
      />
    </View>
  );

  return (
    <Screen title={title} footer={footer}>
      {assessment.uncertain && <UncertainBanner assessment={assessment} />}
      <VerdictCard assessment={assessment} />
      <ListOrigin scan={scan} />
      {matches.length > 0 && (
        <Section title={t('scan.result.triggers')}>
          <RowGroup>
            {matches.map((match) => (
              <TriggerRow key={`${match.foodId} ${match.token}`} match={match} onAdjust={setAdjusting} />
            ))}
          </RowGroup>
        </Section>
      )}
      {unmatchedTokens.length > 0 && <UnmatchedIngredients tokens={unmatchedTokens} />}
      {assessment.uncertain && <AiAnalysisPanel scan={scan} />}
      <MarkedLabel scanId={scan.id} reading={reading} />
      {!assessment.uncertain && <AiAnalysisPanel scan={scan} />}
      <ResultEnd scan={scan} />
      {adjusting && (
        <ToleranceSheet
          group={adjusting}
          groups={groupsOnLabel.length > 0 ? groupsOnLabel : FODMAP_GROUPS}
          reading={reading}
          onClose={() => setAdjusting(null)}
        />
      )}
    </Screen>
  );
}
