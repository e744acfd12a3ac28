import { FODMAP_GROUPS, type FodmapGroup } from '../../domain/fodmapGroups';
import { foodById } from '../../domain/foods/catalogue';
import type { TriggerMatch } from '../../domain/scoring/assessment';
import type { ToleranceLevel, ToleranceLevels } from '../../domain/scoring/tolerances';
import {
  allExceptions,
  groupsOver,
  membersOf,
  type ToleranceSubject,
} from '../../domain/tolerances/subjects';
import { capitalised } from '../../i18n/formats';
import { nameList, type Voice } from '../voice';

/** In lower case, to stand inside a sentence. */
export const wordFood = (foodId: string, { language }: Voice): string =>
  foodById(foodId)?.name[language] ?? foodId;

export const wordGroupList = (groups: readonly FodmapGroup[], { t, list }: Voice): string =>
  list([...new Set(groups)].map((group) => t(`common.groupsInSentence.${group}`)));

/** In lower case, to stand inside a sentence. */
export function wordSubject(subject: ToleranceSubject, voice: Voice): string {
  switch (subject.kind) {
    case 'group':
      return voice.t(`common.groupsInSentence.${subject.key}`);
    case 'food':
      return wordFood(subject.key, voice);
    case 'family':
      return voice.t(`tolerances.families.${subject.key}`);
    case 'allGroups':
      return voice.t('tolerances.allGroups.name');
  }
}

/** Lactose, fructose, sorbitol and mannitol are ingredients as well as groups. */
export function wordSubjectTitle(subject: ToleranceSubject, voice: Voice): string {
  const name = wordSubject(subject, voice);
  const isGroupsName = subject.kind === 'food' && name === wordGroupList(groupsOver(subject), voice);
  return isGroupsName ? voice.t('tolerances.added', { food: name }) : capitalised(name);
}

/** Which foods a choice for this subject counts for. */
export function wordReach(subject: ToleranceSubject, voice: Voice): string {
  const { t, list } = voice;
  if (subject.kind === 'allGroups') return t('tolerances.allGroups.reach');
  if (subject.kind === 'group')
    return t('tolerances.reach.group', { foods: t(`tolerances.foods.${subject.key}`) });
  const foods = list(membersOf(subject).foodIds.map((foodId) => wordFood(foodId, voice)));
  const groups = wordGroupList(groupsOver(subject), voice);
  return groups ? t('tolerances.reach.foods', { foods, groups }) : t('tolerances.reach.freeFood', { foods });
}

export function wordLevelChoice(
  subject: ToleranceSubject,
  level: ToleranceLevel,
  voice: Voice,
): { title: string; detail: string } {
  const { t } = voice;
  const groups = groupsOver(subject);
  if (level === 'unknown' && subject.kind === 'food' && groups.length === 0)
    return { title: t('tolerances.notSet'), detail: t('tolerances.followsHint') };
  return level === 'unknown' && groups.length > 0
    ? {
        title: t('tolerances.follows', { groups: wordGroupList(groups, voice) }),
        detail: t('tolerances.followsHint'),
      }
    : { title: t(`tolerances.levels.${level}`), detail: t(`tolerances.levelHints.${level}`) };
}

/** Adds the groups to a text that names these matches: "onion (fructans)", but not "lactose (lactose)". */
export function wordWithGroups(text: string, matches: readonly TriggerMatch[], voice: Voice): string {
  const groups = matches.flatMap(({ group }) => (group ? wordGroupList([group], voice) : []));
  const isSaid = matches.some(({ foodId }) =>
    groups.some((group) => wordFood(foodId, voice).includes(group)),
  );
  return isSaid || groups.length === 0 ? text : `${text} (${nameList(groups, voice)})`;
}

/** Why a change of level left the verdict as it was. */
export function wordHolders(holders: readonly TriggerMatch[], voice: Voice): string {
  const { t } = voice;
  const exceptions = holders.flatMap(({ decidedBy }) =>
    'foodId' in decidedBy ? [wordFood(decidedBy.foodId, voice)] : [],
  );
  const foods = nameList(
    holders.map(({ foodId }) => wordFood(foodId, voice)),
    voice,
  );
  return exceptions.length === holders.length
    ? t('tolerances.heldByException', { foods: nameList(exceptions, voice) })
    : t('tolerances.heldBy', { foods: wordWithGroups(foods, holders, voice) });
}

export function wordTolerancesSet(levels: ToleranceLevels, { t }: Voice): string {
  const groups = FODMAP_GROUPS.filter((group) => levels[group] !== 'unknown').length;
  const count = allExceptions(levels).length;
  return count > 0 ? t('tolerances.setWithExceptions', { groups, count }) : t('tolerances.set', { groups });
}
