import type { TFunction } from 'i18next';
import type { Content } from '../../domain/foods/contents';

/** "Wheat", or for a guess "Wheat?" */
export function wordContent(t: TFunction, content: Content, isGuessed: boolean): string {
  const name = t(`diary.meal.contents.${content}`);
  return isGuessed ? t('diary.meal.guess', { content: name }) : name;
}
