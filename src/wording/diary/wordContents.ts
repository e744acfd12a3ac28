import type { TFunction } from 'i18next';
import type { Constituent } from '../../domain/meals/contents';

/** "Wheat", or for a guess "Wheat?" */
export function wordContent(t: TFunction, constituent: Constituent, isGuessed: boolean): string {
  const content = t(`diary.meal.contents.${constituent}`);
  return isGuessed ? t('diary.meal.guess', { content }) : content;
}
