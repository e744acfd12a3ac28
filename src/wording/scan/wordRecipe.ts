import { foodById } from '../../domain/foods/catalogue';
import type { Findings } from '../../domain/labels/labelReading';
import type { Recipe } from '../../domain/recipes/recipe';
import { suitableChange, type Change } from '../../domain/recipes/suitableChange';
import type { Assessment, TriggerMatch } from '../../domain/scoring/assessment';
import { amountOf } from '../../domain/scoring/portions';
import { stackedWith } from '../../domain/scoring/stacking';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { verdictDriverOf } from '../../domain/scoring/verdictDriver';
import { capitalised } from '../../i18n/formats';
import { nameList, type Voice } from '../voice';
import { wordLowPortion, wordWeight } from './wordAmounts';
import { wordMatch, type WordedMatch } from './wordMatch';
import { wordVerdict, type WordedVerdict } from './wordVerdict';

/** As the cook knows it: "pasta", not "wheat". What only hides in a sauce goes by that sauce. */
function nameOf(
  { formId, token, doubt }: Pick<TriggerMatch, 'formId' | 'token' | 'doubt'>,
  voice: Voice,
): string {
  return doubt === null ? (foodById(formId)?.name[voice.language] ?? token) : token;
}

function wordChange(change: Change, voice: Voice): string {
  if (change.kind !== 'less') {
    const foods = nameList(
      change.foods.map((food) => nameOf(food, voice)),
      voice,
    );
    return voice.t(`scan.amounts.change.${change.kind}`, { foods });
  }
  const amount = wordWeight(change.grams, change.food.formId, voice);
  return voice.t('scan.amounts.change.less', { amount, food: nameOf(change.food, voice) });
}

/** For a food that is low by itself, and counts for all that it adds up with. */
function wordStack(match: TriggerMatch, matches: readonly TriggerMatch[], voice: Voice): string | null {
  if (match.amount !== 'moderate' || amountOf(match.serving?.lowPortions ?? Infinity) !== 'small')
    return null;
  const foods = nameList(
    stackedWith(match, matches).map((each) => nameOf(each, voice)),
    voice,
  );
  return capitalised(voice.t('scan.amounts.recipe.stacked', { foods }));
}

/** As for a label, unless the verdict comes from foods that only count together. */
export function wordWeighedVerdict(assessment: Assessment, voice: Voice): WordedVerdict {
  const { matches, verdict } = assessment;
  const worded = wordVerdict(assessment, voice);
  const stack = verdict !== 'suitable' && matches[0] && wordStack(matches[0], matches, voice);
  return stack ? { ...worded, sentence: stack } : worded;
}

/** Where one food's amount brings the warning about. */
function wordExcess(assessment: Assessment, voice: Voice): string | null {
  const { kind, matches } = verdictDriverOf(assessment);
  const [match, another] = matches;
  if (
    kind !== 'byThemselves' ||
    another ||
    !match?.serving ||
    amountOf(match.serving.lowPortions ?? 0) === 'small'
  )
    return null;
  const amount = wordWeight(match.serving.grams, match.formId, voice);
  return voice.t('scan.amounts.recipe.tooMuch', { food: nameOf(match, voice), amount });
}

/** A recipe's verdict, with the change that would make it suitable and the options that it did not count. */
export function wordRecipe(
  reading: Findings,
  { servings, passedOver }: Recipe,
  assessment: Assessment,
  levels: ToleranceLevels,
  voice: Voice,
): WordedVerdict {
  const worded = wordWeighedVerdict(assessment, voice);
  const change = suitableChange(reading, servings, levels);
  const caveats = [
    worded.caveat,
    change && wordChange(change, voice),
    passedOver.length > 0 &&
      voice.t('scan.amounts.recipe.passedOver', { foods: nameList(passedOver, voice) }),
  ];
  return {
    ...worded,
    sentence: wordExcess(assessment, voice) ?? worded.sentence,
    caveat: caveats.filter(Boolean).join(' ') || null,
  };
}

/** A recipe has no order, so its row says the grams in a serving in place of a position. */
export function wordRecipeMatch(
  match: TriggerMatch,
  matches: readonly TriggerMatch[],
  voice: Voice,
): WordedMatch {
  const { t } = voice;
  const { serving, formId, amount, doubt } = match;
  const worded = wordMatch(match, voice);
  const food = foodById(formId);
  const facts = [
    !serving && t(amount === 'small' ? 'scan.amounts.recipe.little' : 'scan.amounts.recipe.notWeighed'),
    amount === 'again' && t('scan.result.amounts.again'),
    doubt !== null && t(`scan.result.doubts.${doubt}`),
  ];
  return {
    ...worded,
    quantity: serving && wordWeight(serving.grams, formId, voice),
    reason: [worded.reason, food?.lowPortion && wordLowPortion(food, voice), wordStack(match, matches, voice)]
      .filter(Boolean)
      .join(' '),
    facts: facts.filter((fact) => fact !== false),
  };
}
