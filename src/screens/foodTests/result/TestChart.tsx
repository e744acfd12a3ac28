import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { dateOfDay } from '../../../domain/diary/days';
import { HIGHEST_SCORE, MAX_LEVEL } from '../../../domain/diary/entries';
import { looseStoolsOf, type Measure, type TestDay, worstOf } from '../../../domain/foodTests/chart';
import { useVoice } from '../../../hooks/useVoice';
import { wordMeasure, wordTestDay } from '../../../wording/foodTests/wordResult';

const HEIGHT = 72;
const ROOM_FOR_FIGURE = 24;
/** The scale reaches at least this total, so that a small difference looks small. */
const LEAST_TOP = 12;
/** The dots under a bar say how large that day's portion was. */
const DOTS = { small: 6, normal: 10, large: 14 };
/** Ten columns can't grow with the text size. A screen reader gets each day in full. */
const FIXED = { maxFontSizeMultiplier: 1.2 };

interface BarProps {
  testDay: TestDay;
  measure: Measure;
  highest: number;
}

function Bar({ testDay, measure, highest }: BarProps): ReactElement {
  const voice = useVoice();
  const { day, portion, slipped, ratings } = testDay;
  const symptoms = worstOf(ratings, measure);
  const heightOf = (total: number): number => (total / Math.max(LEAST_TOP, highest)) * HEIGHT;
  const dot = portion ? DOTS[portion] : 0;
  return (
    <View
      accessible
      role="img"
      aria-label={wordTestDay(testDay, measure, voice)}
      className="flex-1 items-center gap-1"
    >
      <View
        className="items-center justify-end self-stretch border-b border-outline"
        style={{ height: heightOf(highest) + ROOM_FOR_FIGURE }}
      >
        <AppText variant="label" tone="muted" tabular {...FIXED}>
          {symptoms === null ? '–' : voice.number(symptoms, 0)}
        </AppText>
        <View
          className={`w-3/5 max-w-8 rounded-t border-symptom ${portion ? 'bg-symptom' : 'bg-transparent'}`}
          style={{
            height: heightOf(symptoms ?? 0),
            borderWidth: symptoms ? 1 : 0,
            borderBottomWidth: 0,
          }}
        />
      </View>
      <AppText variant="caption" tone="hint" {...FIXED}>
        {voice.date(dateOfDay(day), 'EEEEEE')}
        {slipped ? '*' : ''}
      </AppText>
      <View className="h-4 justify-center">
        <View className="rounded-full bg-ink" style={{ width: dot, height: dot }} />
      </View>
    </View>
  );
}

/** A screen reader hears these with each bar. */
function LooseStools({ days }: { days: readonly TestDay[] }): ReactElement {
  const { t } = useVoice();
  return (
    <View aria-hidden className="gap-1 pb-2">
      <AppText variant="label" tone="muted">
        {t('foodTests.chart.looseStools')}
      </AppText>
      <View className="flex-row">
        {days.map((testDay) => (
          <AppText key={testDay.day} variant="label" tabular className="flex-1 text-center" {...FIXED}>
            {testDay.stools.length > 0 ? looseStoolsOf(testDay).length : '–'}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** The days without the food as outlined bars, and those with it as filled ones. */
export function TestChart({ days, measure }: { days: readonly TestDay[]; measure: Measure }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const highest = Math.max(...days.map(({ ratings }) => worstOf(ratings, measure) ?? 0));
  const key = (mark: string, label: string): ReactElement => (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-3 w-3 ${mark}`} />
      <AppText variant="caption" tone="muted" className="shrink">
        {label}
      </AppText>
    </View>
  );

  return (
    <View testID="test-chart" className="gap-1">
      <AppText variant="label" tone="muted">
        {t('foodTests.chart.title', {
          measure: wordMeasure(measure, voice),
          top: measure === 'total' ? HIGHEST_SCORE : MAX_LEVEL,
        })}
      </AppText>
      <View className="flex-row">
        {days.map((testDay) => (
          <Bar key={testDay.day} testDay={testDay} measure={measure} highest={highest} />
        ))}
      </View>
      {days.some((day) => looseStoolsOf(day).length > 0) && <LooseStools days={days} />}
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {key('rounded-sm border border-symptom', t('foodTests.chart.phases.without'))}
        {key('rounded-sm bg-symptom', t('foodTests.chart.phases.with'))}
        {key('rounded-full bg-ink', t('foodTests.chart.size'))}
      </View>
      {days.some(({ slipped }) => slipped) && (
        <AppText variant="caption" tone="hint">
          {t('foodTests.chart.slipped')}
        </AppText>
      )}
    </View>
  );
}
