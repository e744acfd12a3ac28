import { foodById } from '../../domain/foods/catalogue';
import type { TriggerMatch } from '../../domain/scoring/assessment';
import { foodSubject, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { wordFood } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';

export interface WordedMatch {
  name: string;
  /** How much of it there is, where the text says so. It stands beside the name. */
  quantity?: string;
  /** Small print, once its row is opened. */
  facts: readonly string[];
  reason: string;
  /** What its row offers to adjust. */
  subject: ToleranceSubject;
}

/** The level that a match was scored with, and whose it is if not the group's. */
export function wordMatchLevel({ level, decidedBy, foodId }: TriggerMatch, voice: Voice): string {
  const said = voice.t(`scan.result.yourLevel.${level}`);
  if ('group' in decidedBy) return said;
  return decidedBy.foodId === foodId
    ? voice.t('scan.result.ownLevel', { level: said })
    : voice.t('scan.result.hiddenLevel', { level: said, food: wordFood(decidedBy.foodId, voice) });
}

/** The same in a word, for a closed row. */
export function wordShortLevel({ level, decidedBy }: TriggerMatch, { t }: Voice): string {
  const said = t(`scan.result.shortLevel.${level}`);
  return 'group' in decidedBy ? said : t('scan.result.exception', { level: said });
}

/** Where a trigger stands on the label, how much of it there is, and any doubt about it. */
function wordFacts({ position, inSubList, amount, doubt }: TriggerMatch, { t }: Voice): string[] {
  const place = inSubList ? 'within' : position === 1 ? 'first' : 'later';
  return [
    doubt !== 'beforeHeading' && t(`scan.result.place.${place}`, { position }),
    amount !== 'usual' && !(amount === 'main' && place === 'first') && t(`scan.result.amounts.${amount}`),
    doubt !== null && t(`scan.result.doubts.${doubt}`),
  ].filter((fact) => fact !== false);
}

export function wordMatch(match: TriggerMatch, voice: Voice): WordedMatch {
  const { foodId, token, doubt, percentage } = match;
  return {
    name: doubt === 'guessedSpelling' ? `${token} → ${wordFood(foodId, voice)}` : token,
    quantity: percentage === null ? undefined : `${voice.number(percentage)}%`,
    facts: wordFacts(match, voice),
    reason: foodById(foodId)?.reason?.[voice.language] ?? '',
    subject: foodSubject(foodId),
  };
}
