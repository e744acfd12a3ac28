import { dateOfDay } from '../../domain/diary/days';
import type { Summary } from '../../domain/summary/summarise';
import type { Table, WordedSummary } from '../../domain/summary/wordedSummary';
import type { ChosenTolerances } from '../../domain/tolerances/changes';
import { dietMarks, wordChart } from '../insights/wordChart';
import { type Voice, shortened } from '../voice';
import { sentences, wordMoment } from './phrases';
import { wordHabits, wordLead, wordParts } from './wordChange';
import { wordFindings, wordMethod, wordPatterns } from './wordFindings';
import { wordPeaks } from './wordPeaks';
import { testMarks, wordReactions, wordTests } from './wordTests';
import { wordToleranceTable } from './wordToleranceTable';

function wordNotes({ notes }: Summary, voice: Voice): Table {
  const { t } = voice;
  return {
    title: t('summary.notes.title'),
    columns: [{ title: t('summary.notes.when') }, { title: t('summary.notes.text') }],
    rows: notes.map((entry) => ({
      cells: [wordMoment(entry, voice), entry.text.trim()],
      detail:
        entry.type === 'meal'
          ? shortened(entry.mealName)
          : entry.type === 'note'
            ? entry.tags.map((tag) => t(`diary.tags.${tag}`)).join(', ')
            : t(`diary.types.${entry.type}`),
    })),
  };
}

export function wordSummary(
  summary: Summary,
  { tolerances, withNotes }: { tolerances: ChosenTolerances; withNotes: boolean },
  voice: Voice,
): WordedSummary {
  const { t, date, language } = voice;
  const { range, findings, tests } = summary;
  const marks = [...dietMarks(summary.dietChanges, voice), ...testMarks(tests, voice)];
  return {
    language,
    title: t('summary.title'),
    period: t('summary.period', { first: date(dateOfDay(range.first)), last: date(dateOfDay(range.last)) }),
    name: t('summary.name'),
    logged: t('summary.logged', {
      logged: summary.daysWithEntries,
      days: summary.diary.length,
      followedUp: findings.mealCounts.followedUp,
      meals: findings.mealCounts.total,
    }),
    lead: wordLead(summary, voice),
    inShort: sentences(
      wordReactions(tests, voice),
      wordFindings(findings, withNotes, voice),
      wordHabits(summary.whole, withNotes, voice),
    ),
    parts: wordParts(summary, withNotes, voice),
    tests: wordTests(tests, voice),
    chart: wordChart(summary.dailyMeans, voice, { marks }),
    legendBehind: t('summary.legendBehind'),
    patterns: wordPatterns(summary, voice),
    peaks: wordPeaks(summary, voice),
    tolerances: wordToleranceTable(tolerances, voice),
    method: wordMethod(findings, voice),
    disclaimer: t('common.disclaimer'),
    notes: withNotes && summary.notes.length > 0 ? wordNotes(summary, voice) : null,
  };
}
