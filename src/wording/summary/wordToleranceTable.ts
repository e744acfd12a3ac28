import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import { levelsOf } from '../../domain/scoring/tolerances';
import type { Table } from '../../domain/summary/wordedSummary';
import { changeBack, type ChosenTolerances } from '../../domain/tolerances/changes';
import { exceptionsIn, groupSubject, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { wordSubject, wordSubjectTitle } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';

/** Each group's level and when it was chosen, with the foods that are an exception to it. */
export function wordToleranceTable(chosen: ChosenTolerances, voice: Voice): Table {
  const { t, date } = voice;
  const levels = levelsOf(chosen.tolerances, chosen.foodTolerances);

  const rowOf = (subject: ToleranceSubject, name: string): Table['rows'][number] => {
    const { tolerances, foodTolerances } = changeBack(subject, chosen);
    const [latest] = [...tolerances, ...foodTolerances].sort((a, b) => b.updatedAt - a.updatedAt);
    return {
      cells: [name, t(latest ? `tolerances.levels.${latest.level}` : 'summary.tolerances.unset')],
      detail: latest && date(latest.updatedAt),
    };
  };

  return {
    title: t('summary.tolerances.title'),
    note: t('summary.tolerances.note'),
    rows: FODMAP_GROUPS.flatMap((group) => [
      rowOf(groupSubject(group), wordSubjectTitle(groupSubject(group), voice)),
      ...exceptionsIn(group, levels).map((exception) =>
        rowOf(exception, t('tolerances.except', { foods: wordSubject(exception, voice) })),
      ),
    ]),
  };
}
