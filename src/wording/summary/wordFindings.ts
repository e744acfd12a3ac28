import { whyNothingStandsOut } from '../../domain/insights/whyNothingStandsOut';
import type { Summary } from '../../domain/summary/summarise';
import type { Table, WordedSummary } from '../../domain/summary/wordedSummary';
import { patternWording } from '../insights/patternWording';
import { type Voice, shortened } from '../voice';

const sentences = (...parts: (string | false | null)[]): string[] =>
  parts.filter((part): part is string => Boolean(part));

function wordInShort({ findings, topPatterns }: Summary, voice: Voice): string[] {
  const { t, number, list } = voice;
  const names = topPatterns
    .filter(({ standsOut }) => standsOut)
    .map((pattern) =>
      pattern.kind === 'meal' ? `“${shortened(pattern.key)}”` : patternWording(voice).nameInSentence(pattern),
    );
  const aboutFood =
    names.length > 0
      ? t('summary.inShort.standsOut', { names: list(names) })
      : t(`summary.inShort.nothing.${whyNothingStandsOut(findings)}`);
  return sentences(
    findings.baseline !== null && t('summary.inShort.mean', { mean: number(findings.baseline, 1) }),
    findings.enoughData ? aboutFood : t('summary.inShort.tooFewDays'),
    findings.factors.some(({ factor }) => factor === 'stress') && t('summary.inShort.stress'),
  );
}

function wordPatterns({ findings, topPatterns }: Summary, voice: Voice): Table {
  const { t, number, list } = voice;
  const wording = patternWording(voice);
  const seldom = findings.seldomEatenGroups.map((group) => t(`common.groupsInSentence.${group}`));
  const notes = sentences(
    topPatterns.length === 0 && t(findings.enoughData ? 'summary.patterns.none' : 'insights.needMore.title'),
    seldom.length > 0 && t('summary.patterns.seldom', { groups: list(seldom) }),
  );
  return {
    title: t('summary.patterns.title'),
    note: notes.join(' '),
    columns: [
      { title: t('summary.patterns.name') },
      { title: t('summary.patterns.judgement') },
      ...(['meals', 'after', 'other', 'lift'] as const).map((column) => ({
        title: t(`summary.patterns.${column}`),
        figures: true,
      })),
    ],
    rows: topPatterns.map((pattern) => {
      const other = pattern.evidence.otherMeals.meanAfter;
      return {
        cells: [
          shortened(wording.name(pattern)),
          wording.judgement(pattern, findings.patterns),
          String(pattern.exposures),
          number(pattern.meanAfter, 1),
          other === null ? '–' : number(other, 1),
          wording.lift(pattern.lift),
        ],
        detail: sentences(wording.foods(pattern), pattern.standsOut && wording.inseparable(pattern)).join(
          '. ',
        ),
        emphasised: pattern.standsOut,
      };
    }),
  };
}

/** The parts of the summary that come from the pattern finder. */
export function wordFindings(
  summary: Summary,
  voice: Voice,
): Pick<WordedSummary, 'logged' | 'inShort' | 'patterns' | 'method'> {
  const { t } = voice;
  const { loggedDays, mealCounts, allMealsLift } = summary.findings;
  return {
    logged: t('summary.logged', {
      logged: summary.daysWithEntries,
      days: summary.diary.length,
      complete: loggedDays,
      followedUp: mealCounts.followedUp,
      meals: mealCounts.total,
    }),
    inShort: wordInShort(summary, voice),
    patterns: wordPatterns(summary, voice),
    method: sentences(
      t('summary.method'),
      allMealsLift !== null && t('summary.allMealsLift', { lift: patternWording(voice).lift(allMealsLift) }),
    ).join(' '),
  };
}
