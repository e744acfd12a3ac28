import { type DiaryFindings, MIN_EXPOSURES } from '../patterns/findings';
import type { PatternSubject } from '../patterns/subjects';
import type { FoodTest } from './foodTest';
import type { TestOutcome } from './outcome';
import { testFoodsFor } from './testFoods';

/**
 * Leaves to the tests what they answer. What is being tested, or has a clear result, is no longer put as a question.
 * A pattern that exists only through a test's own portions is that test's result once more, so it is left out.
 */
export function findingsBesideTests(
  findings: DiaryFindings,
  tests: readonly FoodTest[],
  outcomes: readonly TestOutcome[],
): DiaryFindings {
  const portionIds = new Set(tests.flatMap(({ portionMealIds }) => portionMealIds));
  const answering = tests.filter(
    ({ id }) => outcomes.find(({ test }) => test.id === id)?.result.result !== 'unclear',
  );
  const isAnswered = (subject: PatternSubject): boolean =>
    answering.some(({ foodId }) => testFoodsFor(subject).includes(foodId));
  return {
    ...findings,
    suspects: findings.suspects.map((suspect) =>
      isAnswered(suspect) ? { ...suspect, worthTesting: false } : suspect,
    ),
    patterns: findings.patterns.filter(({ evidence: { meals } }) => {
      const others = meals.filter(({ meal }) => !portionIds.has(meal.id));
      return others.length >= Math.min(meals.length, MIN_EXPOSURES);
    }),
  };
}
