import {
  contentsThatExplain,
  foodsBehind,
  foodsThatExplain,
  roundedLift,
  tierOf,
} from '../../domain/insights/patternTiers';
import type { Pattern } from '../../domain/patterns/findings';
import type { PatternSubject } from '../../domain/patterns/subjects';
import { sum } from '../../domain/statistics';
import { capitalised } from '../../i18n/formats';
import { nameList, quoted, type Voice } from '../voice';

const MOST_NAMED = 3;
const MOST_DISHES = 2;

/** How a pattern is put into words, on Insights and in the summary alike. */
export interface PatternWording {
  name: (subject: PatternSubject) => string;
  nameInSentence: (subject: PatternSubject) => string;
  /** The first of each name: a dish called "coffee" says nothing more than coffee does. */
  distinct: (patterns: readonly Pattern[]) => Pattern[];
  /** A dash where there is none. */
  lift: (lift: number | null) => string;
  /** The name of its tier, such as "Stands out". */
  judgement: (pattern: Pattern, all: readonly Pattern[]) => string;
  /** "18 meals, 11 of them a guess" */
  meals: (count: number, guessed: number) => string;
  /** For what stands out: "More bloating and gas afterwards." */
  reaction: (pattern: Pattern) => string;
  /** The symptoms and stools that rose after it, the clearest first. */
  signs: (pattern: Pattern) => string[];
  /** What stands out and explains this group or dish, as a list; empty when nothing does. */
  explainedBy: (pattern: Pattern, all: readonly Pattern[]) => string;
  /** The most eaten foods behind it; empty when none is known. */
  foods: (pattern: Pattern) => string;
  /** A group's name says little, so it comes with what the user ate of it. Empty for anything else. */
  sources: (pattern: Pattern) => string;
  /** Null when the diary can tell it from every other pattern. */
  inseparable: (pattern: Pattern) => string | null;
}

export function patternWording(voice: Voice): PatternWording {
  const { t, language, number, list } = voice;
  const nameInSentence = ({ kind, key }: PatternSubject): string => {
    if (kind === 'meal') return quoted(key);
    return kind === 'group' ? t(`common.groupsInSentence.${key}`) : t(`insights.contents.${key}`);
  };
  const name = (subject: PatternSubject): string =>
    capitalised(subject.kind === 'meal' ? subject.key : nameInSentence(subject));
  const foods = (pattern: Pattern): string =>
    list(
      foodsBehind(pattern)
        .slice(0, MOST_NAMED)
        .map(({ food }) => food.name[language]),
    );
  const signsOf = ({ reaction }: Pattern): string[] =>
    (reaction?.rises ?? []).flatMap(({ sign }) => (sign === 'badMoments' ? [] : t(`insights.signs.${sign}`)));

  return {
    name,
    nameInSentence,
    distinct: (patterns) => {
      const names = patterns.map((pattern) => name(pattern).toLowerCase());
      return patterns.filter((_, index) => names.indexOf(names[index]!) === index);
    },
    lift: (lift) =>
      lift === null ? '–' : t('insights.pattern.lift', { lift: number(roundedLift(lift), 1) }),
    judgement: (pattern, all) => t(`insights.tiers.${tierOf(pattern, all)}`),
    meals: (count, guessed) => {
      if (guessed === 0) return t('insights.pattern.meals', { count });
      return t(guessed === count ? 'insights.pattern.allGuessed' : 'insights.pattern.someGuessed', {
        count,
        guessed,
      });
    },
    reaction: (pattern) => {
      const signs = signsOf(pattern);
      return signs.length > 0
        ? t('insights.pattern.reaction', { signs: list(signs) })
        : t('insights.pattern.badMoments');
    },
    signs: signsOf,
    explainedBy: (pattern, all) => {
      const contents = [...foodsThatExplain(pattern, all), ...contentsThatExplain(pattern, all)];
      const others = contents.filter(({ key }) => key !== 'onion-garlic').map(nameInSentence);
      // "Onion and garlic" brings its own "and", so it closes the list.
      return others.length < contents.length
        ? [...others, t('insights.contents.onion-garlic')].join(', ')
        : list(others);
    },
    foods,
    sources: (pattern) => {
      if (pattern.kind !== 'group') return '';
      const named = sum(
        foodsBehind(pattern)
          .slice(0, MOST_NAMED)
          .map(({ count }) => count),
      );
      if (named > pattern.exposures / 2) return t('insights.pattern.mostlyFrom', { foods: foods(pattern) });
      const dishes = pattern.evidence.dishes.slice(0, MOST_DISHES).map(({ name }) => quoted(name));
      return dishes.length > 0 ? t('insights.pattern.mostOftenIn', { dishes: list(dishes) }) : '';
    },
    inseparable: ({ inseparableFrom }) => {
      if (inseparableFrom.length === 0) return null;
      const others = nameList(inseparableFrom.map(nameInSentence), voice);
      return t('insights.pattern.inseparable', { others });
    },
  };
}
