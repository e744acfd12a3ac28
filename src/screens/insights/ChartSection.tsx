import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import type { DailyMean } from '../../domain/diary/dailyMeans';
import { CHART_LENGTHS } from '../../hooks/insights/useInsights';
import { useVoice } from '../../hooks/useVoice';
import { wordChart } from '../../wording/insights/wordChart';
import { DailyChart } from './DailyChart';
import { DailyFigures } from './DailyFigures';

export function ChartSection({ days }: { days: readonly DailyMean[] }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const [length, setLength] = useState<number>(CHART_LENGTHS[0]);
  const [listed, setListed] = useState(false);
  const drawnLength = useDeferredValue(length);
  const chart = useMemo(() => wordChart(days.slice(-drawnLength), voice), [days, drawnLength, voice]);

  return (
    <Section title={t('insights.chart.title')}>
      <Card>
        <Segments
          label={t('insights.chart.period')}
          options={CHART_LENGTHS.map((count) => ({
            value: count,
            label: t('insights.chart.days', { count }),
          }))}
          value={length}
          onChange={setLength}
        />
        <DailyChart chart={chart} />
        {chart.panels.some(({ overview }) => overview) && (
          <>
            <Button
              variant="plain"
              icon={listed ? 'expand-less' : 'expand-more'}
              label={t(listed ? 'insights.chart.hideFigures' : 'insights.chart.showFigures')}
              onPress={() => setListed(!listed)}
              className="-my-3"
            />
            {listed && <DailyFigures days={days.slice(-drawnLength)} />}
          </>
        )}
      </Card>
    </Section>
  );
}
