import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { HIGHEST_SCORE } from '../../../domain/diary/entries';
import { useVoice } from '../../../hooks/useVoice';
import type { ScoreBar, WordedEvidence } from '../../../wording/insights/wordEvidence';

const FILLS = { these: 'h-2 bg-symptom', portion: 'h-1 bg-symptom', others: 'h-2 bg-outline' };

/** On the whole scale, so that a small difference looks small. */
function Bar({ label, score, of }: ScoreBar): ReactElement {
  const { number } = useVoice();
  const isPart = of === 'portion';
  return (
    <View accessible className="gap-1">
      <View className="flex-row gap-2">
        <AppText variant={isPart ? 'caption' : 'body'} tone={isPart ? 'muted' : 'ink'} className="flex-1">
          {label}
        </AppText>
        <AppText variant={isPart ? 'caption' : 'strong'} tabular>
          {number(score, 1)}
        </AppText>
      </View>
      <View className="rounded-full bg-field">
        <View
          className={`rounded-full ${FILLS[of]}`}
          style={{ width: `${(score / HIGHEST_SCORE) * 100}%` }}
        />
      </View>
    </View>
  );
}

export function Comparison({ bars, barsNote }: WordedEvidence): ReactElement {
  const { t } = useVoice();
  return (
    <Section title={t('insights.evidence.comparison')}>
      <Card>
        {bars.map((bar) => (
          <Bar key={bar.label} {...bar} />
        ))}
        <AppText variant="caption" tone="hint">
          {barsNote}
        </AppText>
      </Card>
    </Section>
  );
}
