import { foodsThatFit, foodsToLeave, type FittingFoods } from '../../domain/alternatives/foodsThatFit';
import type { Food } from '../../domain/foods/catalogue';
import type { Scan } from '../../domain/scan/scan';
import { readingOf } from '../../domain/scan/scanLists';
import { assess } from '../../domain/scoring/assess';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { capitalised } from '../../i18n/formats';
import type { Voice } from '../voice';
import { wordWeight } from './wordAmounts';
import { scanTitle } from './wordScans';

const lines = (...each: (string | false)[]): string => each.filter(Boolean).join('\n');

const namesOf = (foods: readonly Food[], { language }: Voice): string =>
  foods.map(({ name }) => name[language]).join(', ');

export const wordLowGrams = (food: Food, voice: Voice): string =>
  wordWeight(food.lowPortion?.grams ?? 0, food.id, voice);

function wordSection({ section, suitable, upToAPortion }: FittingFoods, voice: Voice): string {
  const { t, language } = voice;
  const portions = upToAPortion
    .map((food) => `${food.name[language]} ${wordLowGrams(food, voice)}`)
    .join(', ');
  return lines(
    t(`scan.fit.sections.${section}`),
    capitalised(namesOf(suitable, voice)),
    portions && `${t('scan.fit.upToAPortion')}: ${portions}`,
  );
}

/** A star outlives a change of tolerance, so a product that is not simply suitable says what it is. */
function wordProduct(scan: Scan, levels: ToleranceLevels, { t }: Voice): string {
  const reading = readingOf(scan);
  const { verdict, tag } = assess(reading, levels);
  const remark =
    verdict === 'suitable' ? tag && t('scan.history.uncertain') : t(`common.verdicts.${verdict}`);
  return `- ${scanTitle(scan, reading)}${remark ? ` (${remark.toLowerCase()})` : ''}`;
}

function wordToLeave(levels: ToleranceLevels, voice: Voice): string {
  const { t } = voice;
  const { loose, inPacks } = foodsToLeave(levels);
  const [some, last] = [namesOf(inPacks.slice(0, -1), voice), namesOf(inPacks.slice(-1), voice)];
  return lines(
    loose.length > 0 && t('scan.fit.list.leave', { foods: namesOf(loose, voice) }),
    last && t('scan.fit.list.inPacks', { foods: some ? t('scan.fit.list.or', { some, last }) : last }),
  );
}

/** The starred products alone, or after the foods that fit. */
export type ListExtent = 'starred' | 'all';

/** Plain text for whoever does the shopping. */
export function wordShoppingList(
  extent: ListExtent,
  starred: readonly Scan[],
  levels: ToleranceLevels,
  voice: Voice,
): string {
  const { t } = voice;
  const foods = [
    lines(t('scan.fit.list.title'), t('scan.fit.estimate')),
    ...foodsThatFit(levels).map((each) => wordSection(each, voice)),
  ];
  const products = starred.map((scan) => wordProduct(scan, levels, voice));
  return [
    ...(extent === 'all' ? foods : []),
    products.length > 0 && lines(t('scan.fit.list.starred'), ...products),
    wordToLeave(levels, voice),
  ]
    .filter(Boolean)
    .join('\n\n');
}
