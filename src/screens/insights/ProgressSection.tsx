import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipLine } from '../../components/ChipLine';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { CHART_LENGTHS, type Course, openingMeasure } from '../../domain/insights/course';
import { GUT_MEASURES, hasValues, type GutMeasure } from '../../domain/insights/dailySeries';
import type { Progress } from '../../domain/insights/progress';
import { useVoice } from '../../hooks/useVoice';
import { dietMarks, wordChart, wordMeasure } from '../../wording/insights/wordChart';
import { wordProgress } from '../../wording/insights/wordProgress';
import { DailyChart } from './DailyChart';
import { DailyFigures } from './DailyFigures';

const ARROWS = { lower: 'south-east', same: 'east', higher: 'north-east' } as const;

function LeadFigure({ progress, measure }: { progress: Progress | null; measure: GutMeasure }): ReactElement {
  const voice = useVoice();
  if (!progress) {
    const none = measure === 'stools' ? 'insights.progress.stools.none' : 'insights.progress.none';
    return <AppText variant="strong">{voice.t(none)}</AppText>;
  }
  const { figure, unit, change } = wordProgress(progress, measure, voice);
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row items-center gap-3">
        <AppText variant="display" tabular>
          {figure}
        </AppText>
        <AppText variant="caption" tone="muted" className="shrink">
          {unit}
        </AppText>
      </View>
      {change && (
        <View className="flex-row items-center gap-1">
          <Icon name={ARROWS[change.direction]} size={16} tone="ink" />
          <AppText variant="strong" className="flex-1">
            {change.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

type ChartView = { length: number; measure: GutMeasure };

function ChartWithControls({
  days,
  dietChanges,
  view,
  setView,
}: Course & { view: ChartView; setView: (view: ChartView) => void }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const [listed, setListed] = useState(false);
  const { length, measure } = useDeferredValue(view);
  const chart = useMemo(
    () => wordChart(days.slice(-length), voice, { measure, marks: dietMarks(dietChanges, voice) }),
    [days, dietChanges, length, measure, voice],
  );
  const measures = GUT_MEASURES.filter(
    (each) => each === 'symptoms' || days.some((day) => day[each] !== null),
  );

  return (
    <View className="-mb-2 gap-3">
      <View role="radiogroup" aria-label={t('insights.chart.measure')}>
        <ChipLine>
          {measures.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={each === 'symptoms' ? t('insights.chart.all') : wordMeasure(each, voice)}
              checked={each === view.measure}
              onPress={() => setView({ ...view, measure: each })}
            />
          ))}
        </ChipLine>
      </View>
      <DailyChart chart={chart} />
      <View className="-mr-3 flex-row items-center gap-2">
        <View className="flex-1">
          <Segments
            label={t('insights.chart.period')}
            options={CHART_LENGTHS.map((count) => ({
              value: count,
              label: t('insights.chart.days', { count }),
            }))}
            value={view.length}
            onChange={(chosen) => setView({ ...view, length: chosen })}
          />
        </View>
        <IconButton
          icon={listed ? 'expand-less' : 'format-list-bulleted'}
          label={t(listed ? 'insights.chart.hideFigures' : 'insights.chart.showFigures')}
          onPress={() => setListed(!listed)}
        />
      </View>
      {listed && <DailyFigures days={days.slice(-length)} chart={chart} />}
    </View>
  );
}

/** How am I doing: the last week in one figure, then the days. */
export const ProgressSection = memo(function ProgressSection(course: Course): ReactElement {
  const { t } = useVoice();
  const [chosen, setView] = useState<ChartView>();
  const view = useMemo(
    () => chosen ?? { length: CHART_LENGTHS[0], measure: openingMeasure(course) },
    [chosen, course],
  );
  return (
    <Section title={t('insights.progress.title')}>
      <Card>
        <LeadFigure progress={course.progress[view.measure]} measure={view.measure} />
        {hasValues(course.days) && <ChartWithControls {...course} view={view} setView={setView} />}
      </Card>
    </Section>
  );
});
