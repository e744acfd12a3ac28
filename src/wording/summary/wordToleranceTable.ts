import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import { levelsOf } from '../../domain/scoring/tolerances';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { changeBack, type ChosenTolerances } from '../../domain/tolerances/changes';
import { allExceptions, groupSubject, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { wordSubjectTitle } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';
import { withRoomFor } from './phrases';

/** A plan ends with four: wheat, onion, garlic and one more. */
const FOODS_ON_FIRST_PAGE = { usual: 3, withPlan: 6 };

/** Each group's level and when it was chosen, then the foods with a level of their own, the latest first. */
export function wordToleranceTable(chosen: ChosenTolerances, voice: Voice, hasPlan: boolean = false): Table {
  const { t, date } = voice;
  const levels = levelsOf(chosen.tolerances, chosen.foodTolerances);
  const choiceOf = (
    subject: ToleranceSubject,
  ): ChosenTolerances[keyof ChosenTolerances][number] | undefined => {
    const { tolerances, foodTolerances } = changeBack(subject, chosen);
    return [...tolerances, ...foodTolerances].sort((a, b) => b.updatedAt - a.updatedAt)[0];
  };
  const rowOf = (subject: ToleranceSubject): Row => {
    const choice = choiceOf(subject);
    const level = t(choice ? `tolerances.levels.${choice.level}` : 'summary.tolerances.unset');
    return { cells: [wordSubjectTitle(subject, voice), level], detail: choice && date(choice.updatedAt) };
  };

  const foods = allExceptions(levels).sort(
    (a, b) => (choiceOf(b)?.updatedAt ?? 0) - (choiceOf(a)?.updatedAt ?? 0),
  );
  const table = {
    title: t('summary.tolerances.title'),
    note: t(foods.length > 0 ? 'summary.tolerances.noteWithFoods' : 'summary.tolerances.note'),
    rows: [...FODMAP_GROUPS.map(groupSubject), ...foods].map(rowOf),
  };
  return withRoomFor(
    FODMAP_GROUPS.length + FOODS_ON_FIRST_PAGE[hasPlan ? 'withPlan' : 'usual'],
    table,
    voice,
  );
}
