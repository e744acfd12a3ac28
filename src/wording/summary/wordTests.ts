import type { TestOutcome } from '../../domain/foodTests/outcome';
import type { ChartMark } from '../../domain/insights/wordedChart';
import type { DayRange } from '../../domain/summary/dayRange';
import type { Summary } from '../../domain/summary/summarise';
import type { Table } from '../../domain/summary/wordedSummary';
import { wordResultBriefly, wordTestName, wordTestTitle } from '../foodTests/wordResult';
import { wordFood } from '../tolerances/wordTolerances';
import { nameList, shortened, type Voice } from '../voice';
import { withRoomFor, wordDay, wordDays } from './phrases';

/** The room on the first page: lines, and characters in a line of the result. A name and its dates take two. */
const ROOM = { lines: 12, characters: 34 };

export const daysWithFood = ({ portionDays }: Pick<TestOutcome, 'portionDays'>): DayRange => ({
  first: Math.min(...portionDays),
  last: Math.max(...portionDays),
});

export const testMarks = ({ tests, runningTest }: Summary, voice: Voice): ChartMark[] =>
  [...tests, ...(runningTest?.portionDays.length ? [runningTest] : [])].map((each) => ({
    ...daysWithFood(each),
    label: wordTestTitle(each.test, voice),
  }));

export const wordRunningTest = ({ runningTest }: Summary, voice: Voice): string | null =>
  runningTest &&
  voice.t('summary.inShort.runningTest', {
    food: wordFood(runningTest.test.foodId, voice),
    date: wordDay(runningTest.test.firstDay, voice),
  });

/** A food counts by its latest test. */
export function wordReactions(tests: readonly TestOutcome[], voice: Voice): string | null {
  const foods = tests
    .filter((outcome) => outcome === tests.find(({ test }) => test.foodId === outcome.test.foodId))
    .filter(({ result }) => result.result === 'reaction')
    .map(({ test }) => wordFood(test.foodId, voice));
  return foods.length > 0 ? voice.t('summary.inShort.reactions', { foods: nameList(foods, voice) }) : null;
}

export function wordTests(tests: readonly TestOutcome[], voice: Voice): Table | null {
  if (tests.length === 0) return null;
  const { t } = voice;
  const table: Table = {
    title: t('summary.tests.title'),
    note: t('summary.tests.note'),
    columns: [{ title: t('summary.tests.food') }, { title: t('summary.tests.result') }],
    rows: tests.map((outcome) => ({
      cells: [shortened(wordTestName(outcome.test, voice), 28), wordResultBriefly(outcome, voice)],
      detail: wordDays(daysWithFood(outcome), voice),
      emphasised: outcome.result.result === 'reaction',
    })),
  };
  return withRoomFor(ROOM.lines, table, voice, ({ cells }) =>
    Math.max(2, Math.ceil(cells[1]!.length / ROOM.characters)),
  );
}
