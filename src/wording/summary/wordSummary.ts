import { dateOfDay } from '../../domain/diary/days';
import type { Summary } from '../../domain/summary/summarise';
import type { Table, WordedSummary } from '../../domain/summary/wordedSummary';
import type { ChosenTolerances } from '../../domain/tolerances/changes';
import { wordNoteTags } from '../diary/wordNoteTags';
import { dietMarks, wordChart } from '../insights/wordChart';
import { type Voice, shortened } from '../voice';
import { fittedToFirstPage } from './firstPage';
import { sentences, wordMoment } from './phrases';
import { wordHabits, wordLeads, wordParts } from './wordChange';
import { wordFindings, wordMethod, wordPatterns } from './wordFindings';
import { wordPeaks } from './wordPeaks';
import { wordPhases, wordPlanLead, wordPlanTests } from './wordPlanSummary';
import { wordRemedies, wordRemedyTable } from './wordRemedies';
import { testMarks, wordReactions, wordRunningTest, wordTests } from './wordTests';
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
            ? wordNoteTags(entry, t).join(', ')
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
  const { range, findings, tests, plan } = summary;
  const marks = [...dietMarks(summary.dietChanges, voice), ...testMarks(summary, voice)];
  const planLead = plan && wordPlanLead(plan, voice);
  const [lead = null, ...otherLeads] = planLead ? [planLead] : wordLeads(summary, voice);
  const inShort = sentences(
    otherLeads.join(' '),
    sentences(wordReactions(tests, voice), wordRunningTest(summary, voice)).join(' '),
    wordFindings(findings, withNotes, voice),
    wordHabits(summary.whole, voice),
  );
  const remedies = withNotes ? wordRemedies(summary, voice) : [];
  const hasOnlyStools = summary.whole.ratedDays === 0 && summary.whole.stools !== null;
  const worded: WordedSummary = {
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
    lead,
    inShort,
    parts: wordParts(summary, voice),
    remedies,
    remedyTable: wordRemedyTable(remedies, voice),
    phases: plan && wordPhases(plan, voice),
    tests: plan ? wordPlanTests(plan.checklist, tests, voice) : wordTests(tests, voice),
    chart: wordChart(summary.dailyMeans, voice, { marks, measure: hasOnlyStools ? 'stools' : 'symptoms' }),
    legendBehind: t('summary.legendBehind'),
    patterns: wordPatterns(summary, withNotes, voice),
    peaks: wordPeaks(summary, withNotes, voice),
    tolerances: wordToleranceTable(tolerances, voice, plan !== null),
    method: wordMethod(findings, voice),
    disclaimer: t('common.disclaimer'),
    notes: withNotes && summary.notes.length > 0 ? wordNotes(summary, voice) : null,
  };
  return fittedToFirstPage(worded, voice);
}
