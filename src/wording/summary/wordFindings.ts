import { isMilder, leadFindings, unjudgedGroups } from '../../domain/insights/patternTiers';
import { whyNothingStandsOut } from '../../domain/insights/whyNothingStandsOut';
import type { DiaryFindings, Pattern } from '../../domain/patterns/findings';
import type { PatternSubject } from '../../domain/patterns/subjects';
import { isShared, sharedName } from '../../domain/summary/privacy';
import type { Summary } from '../../domain/summary/summarise';
import type { Table } from '../../domain/summary/wordedSummary';
import { symptomNames } from '../diary/symptomNames';
import { patternWording, type PatternWording } from '../insights/patternWording';
import { wordRise } from '../insights/wordEvidence';
import { wordGroupList } from '../tolerances/wordTolerances';
import { nameList, shortened, type Voice } from '../voice';
import { sentences, wordFigure } from './phrases';

const MOST_SIGNS = 2;

/** A dish is named as its meals are. */
function sharedWording(withNotes: boolean, voice: Voice): PatternWording {
  const wording = patternWording(voice);
  const shared = (subject: PatternSubject): PatternSubject =>
    subject.kind === 'meal' ? { kind: 'meal', key: sharedName(subject.key, withNotes) } : subject;
  return {
    ...wording,
    name: (subject) => wording.name(shared(subject)),
    nameInSentence: (subject) => wording.nameInSentence(shared(subject)),
  };
}

function wordFoods(findings: DiaryFindings, withNotes: boolean, voice: Voice): string {
  const { t } = voice;
  if (!findings.enoughData) return t('summary.inShort.tooFewDays');
  const { nameInSentence } = sharedWording(withNotes, voice);
  const leads = leadFindings(findings.patterns).map(({ lead }) => lead);
  if (leads.length === 0) return t(`summary.inShort.nothing.${whyNothingStandsOut(findings)}`);
  return sentences(
    t('summary.inShort.standsOut', { names: nameList(leads.map(nameInSentence), voice) }),
    leads.some(({ inseparableFrom }) => inseparableFrom.length > 0) && t('summary.inShort.inseparable'),
  ).join(' ');
}

/** What stands out among the foods, and what else goes with symptoms. */
export function wordFindings(findings: DiaryFindings, withNotes: boolean, voice: Voice): string {
  const { t, list } = voice;
  const linked = (['more', 'fewer'] as const).map((direction) => {
    const factors = findings.factors
      .filter(({ factor, symptoms }) => symptoms === direction && isShared(factor, withNotes))
      // The lead says what a change of diet did.
      .flatMap(({ factor }) => (factor === 'diet-change' ? [] : t(`summary.inShort.factors.${factor}`)));
    return factors.length > 0 && t(`summary.inShort.${direction}`, { factors: list(factors) });
  });
  return sentences(wordFoods(findings, withNotes, voice), ...linked).join(' ');
}

/** Which signs rose. Where the table's figures can't show that, the clearest sign comes with its own. */
function wordReaction(pattern: Pattern, wording: PatternWording, voice: Voice): string {
  const { t, list } = voice;
  const signs = wording.signs(pattern).slice(0, MOST_SIGNS);
  const isInFigures = signs.length > 0 && pattern.lift !== null && !isMilder(pattern);
  if (isInFigures || !pattern.reaction) return t('summary.patterns.signs', { signs: list(signs) });
  const { name, figure } = wordRise(pattern.reaction.rises[0]!, voice);
  return t('summary.patterns.rise', { sign: name.toLowerCase(), figure, ...pattern.reaction.hours });
}

/** What it was eaten with or in, and for what stands out, which signs rose. */
function wordDetail(
  pattern: Pattern,
  all: readonly Pattern[],
  wording: PatternWording,
  voice: Voice,
): string {
  const { t } = voice;
  const { explainedBy, foods, nameInSentence } = wording;
  // A group that stands out through onion must not be read as blaming the wheat in it.
  const through = pattern.kind === 'group' && explainedBy(pattern, all);
  if (through) return t('summary.patterns.through', { foods: through });

  const companions = pattern.inseparableFrom.map(nameInSentence);
  return sentences(
    companions.length > 0 && t('summary.patterns.eatenWith', { names: nameList(companions, voice) }),
    pattern.kind === 'group' && foods(pattern),
    pattern.standsOut && wordReaction(pattern, wording, voice),
  ).join('; ');
}

export function wordPatterns({ findings, topPatterns }: Summary, withNotes: boolean, voice: Voice): Table {
  const { t } = voice;
  const wording = sharedWording(withNotes, voice);
  const seldom = findings.patterns.length > 0 ? unjudgedGroups(findings) : [];
  const notes = sentences(
    topPatterns.length === 0 && t(findings.enoughData ? 'summary.patterns.none' : 'insights.needMore.title'),
    seldom.length > 0 && t('insights.seldom', { groups: wordGroupList(seldom, voice) }),
  );
  return {
    title: t('summary.patterns.title'),
    note: notes.join(' '),
    columns: [
      { title: t('summary.patterns.name') },
      { title: t('summary.patterns.judgement') },
      ...(['meals', 'guessed', 'after', 'other', 'lift'] as const).map((column) => ({
        title: t(`summary.patterns.${column}`),
        figures: true,
      })),
    ],
    rows: wording.distinct(topPatterns).map((pattern) => ({
      cells: [
        shortened(wording.name(pattern), 40),
        wording.judgement(pattern, findings.patterns),
        String(pattern.exposures),
        String(pattern.evidence.guessedMeals),
        wordFigure(pattern.meanAfter, voice),
        wordFigure(pattern.evidence.otherMeals.meanAfter, voice),
        wording.lift(pattern.lift),
      ],
      detail: wordDetail(pattern, findings.patterns, wording, voice),
      emphasised: pattern.standsOut,
    })),
  };
}

export const wordMethod = ({ allMealsLift }: DiaryFindings, voice: Voice): string =>
  sentences(
    voice.t('summary.method', { symptoms: voice.list(symptomNames(voice)) }),
    allMealsLift !== null &&
      voice.t('summary.allMealsLift', { lift: patternWording(voice).lift(allMealsLift) }),
  ).join(' ');
