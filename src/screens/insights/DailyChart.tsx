import { memo, startTransition, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/AppText';
import { datedIndexes, type ChartPanel, type WordedChart } from '../../domain/insights/wordedChart';
import { colors, fonts } from '../../theme/tokens';

const LOOKS = {
  symptoms: { tone: 'symptom', height: 104 },
  stress: { tone: 'stress', height: 64 },
} as const;

const AXIS_WIDTH = 24;
/** Room for the first and the last dot. */
const INSET = 8;
const DATE_WIDTH = 56;
const AXIS_TEXT = { color: colors.hint, fontFamily: fonts.regular, fontSize: 12 };
/** Past this many days, dots of the usual size would touch. */
const ROOMY_DAYS = 30;

const spacingOf = (width: number, dayCount: number): number =>
  (width - AXIS_WIDTH - 2 * INSET) / (dayCount - 1);

function Line({ panel, width }: { panel: ChartPanel; width: number }): ReactElement {
  const { tone, height } = LOOKS[panel.measure];
  const roomy = panel.values.length <= ROOMY_DAYS;
  return (
    <LineChart
      data={panel.values.map((value) => ({ value: value ?? undefined }))}
      interpolateMissingValues={false}
      maxValue={panel.axisTop}
      noOfSections={2}
      height={height}
      width={width - AXIS_WIDTH}
      spacing={spacingOf(width, panel.values.length)}
      initialSpacing={INSET}
      endSpacing={0}
      disableScroll
      // Its drawing animations run even when nothing is animated.
      animationDuration={0}
      color={colors[tone]}
      thickness={roomy ? 2 : 1}
      dataPointsColor={colors[tone]}
      dataPointsRadius={roomy ? 3 : 1.5}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisThickness={0}
      yAxisTextStyle={AXIS_TEXT}
      xAxisColor={colors.selected}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colors.divider}
    />
  );
}

function DateAxis({ dates, width }: { dates: readonly string[]; width: number }): ReactElement {
  const spacing = spacingOf(width, dates.length);
  return (
    <View aria-hidden className="h-4">
      {datedIndexes(dates.length, Math.floor(width / (DATE_WIDTH + INSET))).map((index) => (
        <AppText
          key={index}
          variant="caption"
          tone="hint"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="absolute text-center"
          style={{ width: DATE_WIDTH, left: AXIS_WIDTH + INSET + index * spacing - DATE_WIDTH / 2 }}
        >
          {dates[index]}
        </AppText>
      ))}
    </View>
  );
}

/** Symptoms above stress, each on its own scale, over the same dates. */
export const DailyChart = memo(function DailyChart({ chart }: { chart: WordedChart }): ReactElement {
  const [width, setWidth] = useState(0);
  const lastDrawn = chart.panels.filter(({ overview }) => overview).at(-1);

  return (
    <View
      className="gap-3"
      onLayout={({ nativeEvent }) => startTransition(() => setWidth(nativeEvent.layout.width))}
    >
      {chart.panels.map((panel) => (
        <View key={panel.measure} className="gap-2">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="strong" tone={LOOKS[panel.measure].tone}>
              {panel.title}
            </AppText>
            <AppText variant="caption" tone="muted">
              {panel.scale}
            </AppText>
          </View>
          {panel.overview ? (
            <View accessible role="img" aria-label={panel.description}>
              <View aria-hidden pointerEvents="none" style={{ height: LOOKS[panel.measure].height + 20 }}>
                {width > 0 && <Line key={`${width} ${panel.values}`} panel={panel} width={width} />}
              </View>
              {panel === lastDrawn && <DateAxis dates={chart.dates} width={width} />}
            </View>
          ) : (
            <AppText tone="hint">{panel.description}</AppText>
          )}
        </View>
      ))}
      {lastDrawn && (
        <AppText variant="caption" tone="hint">
          {chart.explanation}
        </AppText>
      )}
    </View>
  );
});
