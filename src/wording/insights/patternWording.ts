import { foodsBehind, groupsThatMayExplain, roundedLift, tierOf } from '../../domain/insights/patternTiers';
import type { Pattern, PatternSubject } from '../../domain/patterns/findings';
import { nameList, type Voice } from '../voice';

const MOST_NAMED = 3;
/** One step of one symptom's slider. */
const NOTICEABLE_POINTS = 1;

/** How a pattern is put into words, on Insights and in the summary alike. */
export interface PatternWording {
  name: (subject: PatternSubject) => string;
  nameInSentence: (subject: PatternSubject) => string;
  lift: (lift: number) => string;
  /** The name of its tier, such as "Stands out". */
  judgement: (pattern: Pattern, all: readonly Pattern[]) => string;
  sentence: (pattern: Pattern, all: readonly Pattern[]) => string;
  /** The most eaten foods behind it; empty when none is known. */
  foods: (pattern: Pattern) => string;
  /** Null when the diary can tell it from every other pattern. */
  inseparable: (pattern: Pattern) => string | null;
}

export function patternWording(voice: Voice): PatternWording {
  const { t, language, number, list } = voice;
  const name = ({ kind, key }: PatternSubject): string =>
    kind === 'meal' ? key : kind === 'group' ? t(`common.groups.${key}`) : t(`diary.meal.contents.${key}`);
  const nameInSentence = (subject: PatternSubject): string => {
    if (subject.kind === 'group') return t(`common.groupsInSentence.${subject.key}`);
    return subject.kind === 'meal' ? `“${subject.key}”` : name(subject).toLowerCase();
  };

  return {
    name,
    nameInSentence,
    lift: (lift) => t('insights.pattern.lift', { lift: number(roundedLift(lift), 1) }),
    judgement: (pattern, all) => t(`insights.tiers.${tierOf(pattern, all)}`),
    sentence: (pattern, all) => {
      if (pattern.standsOut) {
        return pattern.kind !== 'meal'
          ? t('insights.pattern.groupStandsOut', { name: nameInSentence(pattern) })
          : t('insights.pattern.dishStandsOut');
      }
      const groups = groupsThatMayExplain(pattern, all).map((key) => nameInSentence({ kind: 'group', key }));
      if (groups.length > 0) return t('insights.pattern.explainedByGroup', { groups: list(groups) });
      const other = pattern.evidence.otherMeals.meanAfter;
      if (other === null) return t('insights.pattern.inEveryMeal');
      const difference = pattern.meanAfter - other;
      if (Math.abs(difference) < NOTICEABLE_POINTS) return t('insights.pattern.same');
      return t(difference > 0 ? 'insights.pattern.more' : 'insights.pattern.fewer');
    },
    foods: (pattern) =>
      list(
        foodsBehind(pattern)
          .slice(0, MOST_NAMED)
          .map(({ food }) => food.name[language]),
      ),
    inseparable: ({ inseparableFrom }) => {
      if (inseparableFrom.length === 0) return null;
      const others = nameList(inseparableFrom.map(nameInSentence), voice);
      return t('insights.pattern.inseparable', { others });
    },
  };
}

/** A pattern's row in a list, as it is shown and as it is spoken. */
export function wordPatternRow(
  pattern: Pattern,
  all: readonly Pattern[],
  voice: Voice,
): Record<'name' | 'lift' | 'facts' | 'sentence' | 'details' | 'spoken', string> {
  const { t } = voice;
  const wording = patternWording(voice);
  const { kind, standsOut } = pattern;
  const name = wording.name(pattern);
  const lift = wording.lift(pattern.lift);
  const facts = [
    ...(pattern.possibleLink ? [t('insights.possibleLink')] : []),
    t('insights.pattern.meals', { count: pattern.exposures }),
  ];
  const sentence = wording.sentence(pattern, all);
  const foods = standsOut && kind === 'group' && wording.foods(pattern);
  const details = [
    foods && t('insights.pattern.mostlyFrom', { foods }),
    standsOut && wording.inseparable(pattern),
  ].filter(Boolean);
  const headline = [
    name,
    wording.judgement(pattern, all),
    ...facts,
    t('insights.pattern.liftSpoken', { lift }),
  ];
  const spoken = [`${headline.join(', ')}.`, sentence, ...details].join(' ');
  return { name, lift, facts: facts.join(' · '), sentence, details: details.join(' '), spoken };
}
