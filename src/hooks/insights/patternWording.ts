import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { foodsBehind } from '../../domain/insights/patternFoods';
import { groupsThatMayExplain, roundedLift, tierOf } from '../../domain/insights/patternTiers';
import type { Pattern, PatternSubject } from '../../domain/patterns/findings';
import type { Formats } from '../../i18n/formats';
import { nameList } from '../../i18n/nameList';
import { useFormats } from '../../i18n/useFormats';

const MOST_NAMED = 3;
/** One step of one symptom's slider. */
const NOTICEABLE_POINTS = 1;

/** How a pattern is put into words, on Insights and in the summary alike. */
export interface PatternWording {
  name: (subject: PatternSubject) => string;
  lift: (lift: number) => string;
  /** The name of its tier, such as "Stands out". */
  judgement: (pattern: Pattern, all: readonly Pattern[]) => string;
  sentence: (pattern: Pattern, all: readonly Pattern[]) => string;
  /** The most eaten foods behind it; empty when none is known. */
  foods: (pattern: Pattern) => string;
  /** Null when the diary can tell it from every other pattern. */
  inseparable: (pattern: Pattern) => string | null;
}

export function patternWording(t: TFunction, formats: Formats): PatternWording {
  const { language, number, list } = formats;
  const nameInSentence = ({ kind, key }: PatternSubject): string =>
    kind === 'group' ? t(`common.groupsInSentence.${key}`) : `“${key}”`;

  return {
    name: ({ kind, key }) => (kind === 'group' ? t(`common.groups.${key}`) : key),
    lift: (lift) => t('insights.pattern.lift', { lift: number(roundedLift(lift), 1) }),
    judgement: (pattern, all) => t(`insights.tiers.${tierOf(pattern, all)}`),
    sentence: (pattern, all) => {
      if (pattern.standsOut) {
        return pattern.kind === 'group'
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
      const others = nameList(t, formats, inseparableFrom.map(nameInSentence));
      return t('insights.pattern.inseparable', { others });
    },
  };
}

export function usePatternWording(): PatternWording {
  const { t } = useTranslation();
  const formats = useFormats();
  return useMemo(() => patternWording(t, formats), [t, formats]);
}
