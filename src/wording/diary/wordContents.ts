import type { TFunction } from 'i18next';
import { likelyConstituents } from '../../domain/diary/mealContents';
import { isGuess, type Chances, type Constituent } from '../../domain/meals/contents';

/** "Wheat", or for a guess "Wheat?" */
export function wordContent(t: TFunction, constituent: Constituent, isGuessed: boolean): string {
  const content = t(`diary.meal.contents.${constituent}`);
  return isGuessed ? t('diary.meal.guess', { content }) : content;
}

/** What a meal likely holds, each guess marked as one. */
export const wordLikelyContents = (t: TFunction, chances: Chances): string[] =>
  likelyConstituents(chances).map((each) => wordContent(t, each, isGuess(chances[each])));
