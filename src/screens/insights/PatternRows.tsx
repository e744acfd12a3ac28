import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Pattern } from '../../domain/patterns/findings';
import type { DiarySource } from '../../hooks/insights/useInsights';
import { useOpenEvidence } from '../../hooks/insights/useOpenEvidence';
import { useVoice } from '../../hooks/useVoice';
import { wordLeadRow, wordPatternLine } from '../../wording/insights/wordPatternRows';

interface PatternRowProps {
  pattern: Pattern;
  /** Every pattern of the diary. */
  all: readonly Pattern[];
  source: DiarySource;
}

/** What stands out, in a sentence. */
export function LeadRow({ pattern, all, source }: PatternRowProps): ReactElement {
  const openEvidence = useOpenEvidence(source);
  const { name, text, facts, spoken } = wordLeadRow(pattern, all, useVoice());

  return (
    <Tappable
      label={spoken}
      onPress={() => openEvidence(pattern)}
      className="flex-row items-center gap-2 py-4 pl-5 pr-3"
    >
      <View className="flex-1 gap-1">
        <AppText variant="title" numberOfLines={3}>
          {name}
        </AppText>
        <AppText>{text}</AppText>
        <AppText variant="caption" tone="hint">
          {facts}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

/** Any other pattern: its name, its meals and its lift. */
export const PatternLine = memo(function PatternLine({
  pattern,
  all,
  source,
}: PatternRowProps): ReactElement {
  const openEvidence = useOpenEvidence(source);
  const { name, aside, meals, lift, spoken } = wordPatternLine(pattern, all, useVoice());

  return (
    <Tappable
      label={spoken}
      onPress={() => openEvidence(pattern)}
      className="flex-row items-start gap-2 py-3.5 pl-5 pr-3"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText numberOfLines={3} className="min-w-[45%] flex-1">
            {name}
          </AppText>
          <AppText variant="caption" tone="hint" tabular>
            {meals}
          </AppText>
        </View>
        {aside !== '' && (
          <AppText variant="caption" tone="hint">
            {aside}
          </AppText>
        )}
      </View>
      <AppText tone="muted" tabular>
        {lift}
      </AppText>
      <Icon name="chevron-right" />
    </Tappable>
  );
});
