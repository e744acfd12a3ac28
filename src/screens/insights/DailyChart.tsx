import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { AppText } from '../../components/AppText';
import {
  datedIndexes,
  type ChartPanel,
  type PlacedMark,
  type WordedChart,
} from '../../domain/insights/wordedChart';
import { colors, fonts } from '../../theme/tokens';

const GUT_LOOK = { tone: 'symptom', height: 88 } as const;
const STRESS_LOOK = { tone: 'stress', height: 40 } as const;

const AXIS_WIDTH = 24;
/** Room for the first and the last dot. */
const INSET = 8;
/** What the library adds above and below a plot. */
const MARGIN = 10;
const DATE_WIDTH = 56;
const LETTER_WIDTH = 16;
const AXIS_TEXT = { color: colors.hint, fontFamily: fonts.regular, fontSize: 12 };
/** Past this many days, dots of the usual size would touch. */
const ROOMY_DAYS = 30;

const lookOf = ({ measure }: ChartPanel): typeof GUT_LOOK | typeof STRESS_LOOK =>
  measure === 'stress' ? STRESS_LOOK : GUT_LOOK;

const spacingOf = (width: number, dayCount: number): number =>
  (width - AXIS_WIDTH - 2 * INSET) / (dayCount - 1);

const xOf = (index: number, spacing: number): number => AXIS_WIDTH + INSET + index * spacing;

function Line({ panel, width }: { panel: ChartPanel; width: number }): ReactElement {
  const { values, axisBottom, axisTop } = panel;
  const { tone, height } = lookOf(panel);
  const roomy = values.length <= ROOMY_DAYS;
  return (
    <LineChart
      data={values.map((value) => ({ value: value === null ? undefined : value - axisBottom }))}
      interpolateMissingValues={false}
      maxValue={axisTop - axisBottom}
      noOfSections={2}
      yAxisLabelTexts={[axisBottom, (axisBottom + axisTop) / 2, axisTop].map(String)}
      height={height}
      width={width - AXIS_WIDTH}
      spacing={spacingOf(width, values.length)}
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

/** A line for a day, a band for a span, under its letter. */
function Mark({ mark: { from, to, letter }, spacing }: { mark: PlacedMark; spacing: number }): ReactElement {
  const width = (to - from) * spacing + LETTER_WIDTH;
  return (
    <View
      className="absolute -top-2 items-center"
      style={{ left: xOf(from, spacing) - LETTER_WIDTH / 2, width, bottom: MARGIN }}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.1}>
        {letter}
      </AppText>
      <View
        className={`grow ${from === to ? 'bg-outline' : 'bg-selected'}`}
        style={{ width: width - LETTER_WIDTH + 1 }}
      />
    </View>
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
          style={{ width: DATE_WIDTH, left: xOf(index, spacing) - DATE_WIDTH / 2 }}
        >
          {dates[index]}
        </AppText>
      ))}
    </View>
  );
}

/** The gut above stress, each on its own scale, over the same dates. */
export const DailyChart = memo(function DailyChart({ chart }: { chart: WordedChart }): ReactElement {
  const [measured, setMeasured] = useState(0);
  const width = useDeferredValue(measured);
  const drawn = chart.panels.filter(({ overview }) => overview);
  const marks = drawn.length > 0 ? chart.marks : [];

  return (
    <View className="gap-2" onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      {chart.panels.map((panel) => (
        <View key={panel.measure} className="gap-2">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="strong" tone={lookOf(panel).tone}>
              {panel.title}
            </AppText>
            <AppText variant="caption" tone="hint">
              {panel.overview ? panel.scale : panel.description}
            </AppText>
          </View>
          {panel.overview && (
            <View accessible role="img" aria-label={panel.description}>
              <View aria-hidden pointerEvents="none" style={{ height: lookOf(panel).height + 2 * MARGIN }}>
                {width > 0 &&
                  panel === drawn[0] &&
                  marks.map((mark) => (
                    <Mark key={mark.letter} mark={mark} spacing={spacingOf(width, chart.dates.length)} />
                  ))}
                {width > 0 && <Line key={`${width} ${panel.values}`} panel={panel} width={width} />}
              </View>
              {panel === drawn.at(-1) && <DateAxis dates={chart.dates} width={width} />}
            </View>
          )}
        </View>
      ))}
      {marks.map(({ letter, text }) => (
        <AppText key={letter} variant="caption" tone="muted">
          <AppText variant="label">{letter}</AppText> {text}
        </AppText>
      ))}
    </View>
  );
});
