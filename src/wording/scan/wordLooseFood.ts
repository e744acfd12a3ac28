import { foodById } from '../../domain/foods/catalogue';
import { recipePartOf, type LooseFood } from '../../domain/looseFood/readLooseFood';
import type { RecipePart } from '../../domain/looseFood/recipe';
import type { Assessment, TriggerMatch } from '../../domain/scoring/assessment';
import { foodSubject, groupSubject, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { wordFood, wordSubject } from '../tolerances/wordTolerances';
import { nameList, quoted, type Voice } from '../voice';
import { wordAmountEaten, wordWeight } from './wordAmounts';
import { wordMatch, type WordedMatch } from './wordMatch';
import { wordWeighedVerdict } from './wordRecipe';
import { wordUncertainty } from './wordUncertainty';
import type { WordedVerdict } from './wordVerdict';

type Sentences = Pick<WordedVerdict, 'sentence' | 'caveat'>;

const wordPart = ({ content }: RecipePart, { t }: Voice): string => t(`scan.food.contents.${content}`);

function wordDish({ reading, recipe }: LooseFood, voice: Voice): Sentences {
  const { t, list } = voice;
  const usual = [
    ...reading.foods.map(({ foodId }) => wordFood(foodId, voice)),
    ...recipe.filter(({ isUsual }) => isUsual).map((part) => wordPart(part, voice)),
  ];
  const some = list(recipe.filter(({ isUsual }) => !isUsual).map((part) => wordPart(part, voice)));
  if (usual.length === 0)
    return {
      sentence: t(some ? 'scan.food.recipe.some' : 'scan.food.recipe.usualNone', { foods: some }),
      caveat: null,
    };
  return {
    sentence: t('scan.food.recipe.usual', { foods: list(usual) }),
    caveat: some ? t('scan.food.recipe.someMore', { foods: some }) : null,
  };
}

/** One food says its reason and its tolerance. Several are worded as a label's are. */
function wordFoods({ single }: LooseFood, assessment: Assessment, voice: Voice): Sentences {
  const [match, another] = assessment.matches;
  const amount = single && match?.group !== null ? wordAmountEaten(single, voice) : null;
  if (!match)
    return {
      sentence: amount ?? voice.t(single?.food.lowPortion ? 'scan.amounts.food.limited' : 'scan.food.none'),
      caveat: null,
    };
  if (another) return wordWeighedVerdict(assessment, voice);
  const { foodId, level, decidedBy } = match;
  const sentence = amount ?? foodById(foodId)?.reason?.[voice.language];
  if (!sentence) return wordWeighedVerdict(assessment, voice);
  const subject = 'group' in decidedBy ? groupSubject(decidedBy.group) : foodSubject(decidedBy.foodId);
  return {
    sentence,
    caveat: voice.t(`scan.food.level.${level}`, { subject: wordSubject(subject, voice) }),
  };
}

export function wordLooseFood(food: LooseFood, assessment: Assessment, voice: Voice): WordedVerdict {
  const { t } = voice;
  const words = nameList(food.unknownWords.map(quoted), voice);
  if (assessment.verdict === 'unknown')
    return {
      sentence: t(words ? 'scan.food.unknown' : 'scan.food.noFood', { words }),
      caveat: null,
      doubt: '',
      banner: false,
    };

  const sentences = food.isDish ? wordDish(food, voice) : wordFoods(food, assessment, voice);
  if (words) return { ...sentences, doubt: t('scan.food.partlyUnknown', { words }), banner: true };
  if (food.varies) return { ...sentences, doubt: t('scan.food.recipe.differs'), banner: false };
  if (food.single?.food.lowPortion?.measure)
    return { ...sentences, doubt: t('scan.amounts.food.depends'), banner: false };
  // A doubtful food's reason says its doubt.
  const doubt =
    assessment.matches.length === 1 && assessment.gaps.length === 0 ? '' : wordUncertainty(assessment, voice);
  return { ...sentences, doubt, banner: false };
}

function subjectOf({ content, group }: RecipePart): ToleranceSubject {
  return content === 'onion-garlic' || content === 'wheat'
    ? { kind: 'family', key: content }
    : groupSubject(group);
}

/** A food has no place on a label. A part of a dish says how usual it is instead. */
export function wordLooseMatch(food: LooseFood, match: TriggerMatch, voice: Voice): WordedMatch {
  const { t } = voice;
  const worded = wordMatch(match, voice);
  if (!food.isDish)
    return {
      ...worded,
      facts: [],
      quantity: match.serving && wordWeight(match.serving.grams, match.formId, voice),
    };
  const part = recipePartOf(food, match.foodId);
  if (!part)
    return { ...worded, name: wordFood(match.foodId, voice), facts: [t('scan.food.recipe.isNamed')] };
  const subject = subjectOf(part);
  const isSingledOut = subject.kind === 'group' && 'foodId' in match.decidedBy;
  if (isSingledOut)
    return { ...worded, name: wordFood(match.foodId, voice), facts: [t('scan.food.recipe.isSome')] };
  return {
    name: wordPart(part, voice),
    facts: [t(part.isUsual ? 'scan.food.recipe.isUsual' : 'scan.food.recipe.isSome')],
    reason: worded.reason || `${t(`tolerances.foods.${part.group}`)}.`,
    subject,
  };
}
