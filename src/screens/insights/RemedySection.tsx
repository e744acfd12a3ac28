import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { WordedRemedy } from '../../domain/summary/wordedSummary';
import { useRemedyUses } from '../../hooks/insights/useRemedyUses';
import { useVoice } from '../../hooks/useVoice';
import { wordRemedies } from '../../wording/summary/wordRemedies';

function RemedyRow({ name, taken, changes }: WordedRemedy): ReactElement {
  const { t } = useVoice();
  const spoken = [name, taken, ...changes.map((change) => t('remedies.spokenChange', change))].join('. ');
  return (
    <View accessible role="group" aria-label={spoken} className="gap-2 px-5 py-4">
      <View className="gap-0.5">
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {taken}
        </AppText>
      </View>
      {changes.map(({ measure, before, after }) => (
        <View key={measure} className="flex-row flex-wrap justify-between gap-x-3">
          <AppText tone="muted">{measure}</AppText>
          <AppText tone="muted" tabular>
            {before} →{' '}
            <AppText variant="strong" tabular>
              {after}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One row for each remedy, on Insights and in the summary's preview. Nothing without any. */
export function RemedySection({ remedies }: { remedies: readonly WordedRemedy[] }): ReactElement | null {
  const { t } = useVoice();
  if (remedies.length === 0) return null;
  return (
    <Section title={t('remedies.title')}>
      <RowGroup>
        {remedies.map((remedy) => (
          <RemedyRow key={remedy.name} {...remedy} />
        ))}
      </RowGroup>
      {remedies.some(({ changes }) => changes.length > 0) && (
        <AppText variant="caption" tone="hint">
          {t('remedies.note')}
        </AppText>
      )}
    </Section>
  );
}

export function OwnRemedySection(): ReactElement {
  const voice = useVoice();
  const { data } = useRemedyUses();
  return <RemedySection remedies={data ? wordRemedies(data, voice) : []} />;
}
