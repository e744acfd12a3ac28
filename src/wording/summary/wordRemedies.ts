import type { Change } from '../../domain/summary/changes';
import { isWithin, lengthOf, type DayRange } from '../../domain/summary/dayRange';
import type { RemedyUse } from '../../domain/summary/remedyUses';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table, WordedRemedy } from '../../domain/summary/wordedSummary';
import { capitalised } from '../../i18n/formats';
import type { Voice } from '../voice';
import { wordDay, wordDays } from './phrases';
import { wordChange } from './wordChange';

/** What fits on a line of each of the PDF's columns. */
const CHARACTERS = [26, 34, 58];

/** A brand comes with what it is, which a doctor may know better. */
function wordName({ name, known }: RemedyUse, { t, language }: Voice): string {
  if (!known) return capitalised(name) || t('remedies.unnamed');
  const isBrand = name === capitalised(name) && !Object.values(known.name).includes(name);
  const remedy = known.name[language];
  return isBrand ? t('remedies.brand', { name, remedy: remedy.toLowerCase() }) : remedy;
}

function wordTaken({ days, course, isOngoing }: RemedyUse, range: DayRange, voice: Voice): string {
  const { t } = voice;
  const counted = (count: number): string => t('remedies.days', { count });
  if (!course) {
    const dates = wordDays({ first: days[0]!, last: days.at(-1)! }, voice);
    return t('remedies.occasional', { days: counted(days.length), dates });
  }
  const shown = { ...course, first: Math.max(course.first, range.first) };
  const taken = days.filter((day) => isWithin(shown, day)).length;
  const kind = course.first < range.first ? 'begunEarlier' : isOngoing ? 'ongoing' : 'ended';
  const words = t(`remedies.course.${kind}`, {
    taken,
    days: counted(lengthOf(shown)),
    date: wordDay(shown.first, voice),
    dates: wordDays(shown, voice),
  });
  return taken < days.length
    ? t('remedies.besides', { course: words, days: counted(days.length - taken) })
    : words;
}

/** No loose stools at all, or some symptom on every day, is not worth a line when it held before too. */
function isTelling({ measure, before, after }: Change): boolean {
  const staysAt = (value: number): boolean => before === value && after === value;
  return !staysAt(0) && !(measure === 'symptomDays' && staysAt(1));
}

export const wordRemedies = (
  { remedies, range }: Pick<Summary, 'remedies' | 'range'>,
  voice: Voice,
): WordedRemedy[] =>
  remedies.map((remedy) => ({
    name: wordName(remedy, voice),
    taken: wordTaken(remedy, range, voice),
    changes: remedy.changes.filter(isTelling).map((change) => wordChange(change, voice)),
  }));

export function wordRemedyTable(remedies: readonly WordedRemedy[], { t }: Voice): Table | null {
  if (remedies.length === 0) return null;
  const compares = remedies.some(({ changes }) => changes.length > 0);
  return {
    title: t('remedies.title'),
    note: compares ? t('remedies.note') : undefined,
    columns: [
      t('remedies.columns.name'),
      t('remedies.columns.taken'),
      compares ? t('remedies.columns.change') : '',
    ].map((title) => ({ title })),
    rows: remedies.map(({ name, taken, changes }) => ({
      cells: [
        name,
        taken,
        changes
          .map(({ measure, before, after }) => `${measure} ${before} → ${after}`.replaceAll(' ', '\u00a0'))
          .join(' · '),
      ],
    })),
  };
}

export const linesOfRemedy = ({ cells }: Row): number =>
  Math.max(...cells.map((cell, index) => Math.ceil(cell.length / CHARACTERS[index]!)));
