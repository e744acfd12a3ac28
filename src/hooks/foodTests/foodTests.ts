import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readChangedVerdicts } from '../../actions/foodTests/readChangedVerdicts';
import {
  FOOD_TESTS_KEY,
  OPEN_TEST_KEY,
  readOutcomes,
  readTestBehind,
  readTestOutcome,
  selectDaysBeforeTest,
  selectOpenTest,
  type OpenTest,
} from '../../actions/foodTests/readFoodTests';
import { read } from '../../db/connection';
import { selectFoodTests } from '../../db/foodTests';
import { selectSetting } from '../../db/settings';
import { MINUTE } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import type { FoodTest } from '../../domain/foodTests/foodTest';
import type { ChangedVerdict } from '../../domain/foodTests/offer';
import type { TestOutcome } from '../../domain/foodTests/outcome';
import { standingOf, type Standing } from '../../domain/foodTests/standing';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { momentNow } from '../../stores/clock';
import { useClock, useCurrentDay } from '../useClock';

/** Newest first. */
export const useFoodTests = (): UseQueryResult<FoodTest[]> =>
  useQuery({ queryKey: FOOD_TESTS_KEY, queryFn: () => read(selectFoodTests) });

/** The test that has its card in the Diary: null without one, undefined while that is being read. */
export function useStanding(): Standing | null | undefined {
  const { data: open, isError } = useQuery<OpenTest | null>({
    queryKey: OPEN_TEST_KEY,
    queryFn: () => read(selectOpenTest),
  });
  // What a test asks changes as the day goes on.
  useClock(({ at }) => (open ? Math.floor(at / MINUTE) : 0));
  return isError ? null : open && standingOf(open.test, open.entries, momentNow());
}

/** Null while the test runs. It follows every change to the diary. */
export function useTestOutcome(test: FoodTest, enabled: boolean = true): UseQueryResult<TestOutcome | null> {
  const today = useCurrentDay();
  return useQuery({
    queryKey: ['diary', 'testOutcome', test, today],
    queryFn: ({ signal }) => readTestOutcome(test, signal),
    placeholderData: (previous) => previous,
    enabled,
  });
}

export function useTestBehind(subject: ToleranceSubject): UseQueryResult<TestOutcome | null> {
  const today = useCurrentDay();
  return useQuery({
    queryKey: ['diary', 'testBehind', subject, today],
    queryFn: ({ signal }) => readTestBehind(subject, signal),
  });
}

/** Of every test that is over, newest first. */
export function useAllOutcomes(): UseQueryResult<TestOutcome[]> {
  const today = useCurrentDay();
  return useQuery({
    queryKey: ['diary', 'allOutcomes', today],
    queryFn: ({ signal }) => readOutcomes(() => true, signal),
  });
}

export interface TestStart {
  recent: readonly DiaryEntry[];
  earlierTests: readonly FoodTest[];
  wasWarned: boolean;
}

export function useTestStart(): UseQueryResult<TestStart> {
  const today = useCurrentDay();
  return useQuery({
    queryKey: ['diary', 'testStart', today],
    queryFn: () =>
      read(async (db) => ({
        recent: await selectDaysBeforeTest(db, today),
        earlierTests: await selectFoodTests(db),
        wasWarned: (await selectSetting(db, 'warnedAboutTests')) === true,
      })),
  });
}

export function useChangedVerdicts(
  before: ToleranceLevels,
  after: ToleranceLevels,
): UseQueryResult<ChangedVerdict[]> {
  return useQuery({
    queryKey: ['scans', 'changedVerdicts', before, after],
    queryFn: ({ signal }) => readChangedVerdicts(before, after, signal),
    gcTime: 0,
  });
}
