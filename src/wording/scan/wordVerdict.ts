import { MAY_HIDE_ONION } from '../../domain/foods/families';
import type { Assessment, TriggerMatch } from '../../domain/scoring/assessment';
import { verdictDriverOf } from '../../domain/scoring/verdictDriver';
import { wordFood, wordWithGroups } from '../tolerances/wordTolerances';
import { nameList, quoted, type Voice } from '../voice';
import { wordTokens, wordUncertainty } from './wordUncertainty';

type Matches = readonly TriggerMatch[];

export interface WordedVerdict {
  sentence: string;
  caveat: string | null;
  /** Why it is uncertain, as far as the sentence does not say so. */
  doubt: string;
  banner: boolean;
}

const mayHideOnion = ({ foodId }: TriggerMatch): boolean => MAY_HIDE_ONION.includes(foodId);

const isOneFood = (matches: Matches): boolean => matches.every(({ foodId }) => foodId === matches[0]?.foodId);

/** The lexicon's name for a sauce or a mix is only a class, so the label's own words say more. */
const nameOf = (match: TriggerMatch, voice: Voice): string =>
  mayHideOnion(match) ? quoted(match.token) : wordFood(match.foodId, voice);

const namesOf = (matches: Matches, voice: Voice): string =>
  nameList(
    matches.map((match) => nameOf(match, voice)),
    voice,
  );

const namesBeside = (main: TriggerMatch, matches: Matches, voice: Voice): string =>
  namesOf(
    matches.filter((match) => nameOf(match, voice) !== nameOf(main, voice)),
    voice,
  );

/** Inside a sub-list, a percentage may be a share of that ingredient only. */
const shareOf = ({ percentage, inSubList }: TriggerMatch): number | null => (inSubList ? null : percentage);

/** How a sentence starts: "Mostly milk", "Contains 12% honey", "Contains onion and garlic". */
function wordFound(matches: Matches, voice: Voice): string {
  const { t, number } = voice;
  const foods = namesOf(matches, voice);
  const [first] = matches;
  if (!first || !isOneFood(matches)) {
    const main = matches.find(({ amount }) => amount === 'main');
    if (!main) return t('scan.result.found.contains', { foods });
    return t('scan.result.found.plus', {
      found: wordFound([main], voice),
      foods: namesBeside(main, matches, voice),
    });
  }
  const share = shareOf(first);
  if (share !== null && share <= 50 && matches.length === 1)
    return t('scan.result.found.share', { foods, percent: number(share) });
  if (first.amount !== 'main') return t('scan.result.found.contains', { foods });
  const leads = share === null ? first.position === 1 && !first.inSubList : share > 50;
  return t(leads ? 'scan.result.found.mostly' : 'scan.result.found.mainly', { foods });
}

/** Names the foods that share the heaviest one's level, so that one clause is true of them all. */
function wordWithLevel(matches: Matches, voice: Voice): string {
  const named = matches.filter((match) => !mayHideOnion(match));
  const level = named[0]?.level;
  if (!level) {
    const kind = matches.every((match) => match.level === 'tolerates') ? 'light' : 'mayHide';
    return voice.t(`scan.result.drivers.${kind}`, { foods: namesOf(matches, voice) });
  }
  const alike = named.filter((match) => match.level === level);
  const found = wordFound(alike, voice);
  return level === 'unknown'
    ? `${wordWithGroups(found, alike, voice)}.`
    : voice.t(`scan.result.withLevel.${level}`, { found });
}

function wordSum(kind: 'addsUp' | 'toleratedAddsUp', matches: Matches, voice: Voice): string {
  const foods = namesOf(matches, voice);
  const isOneName = new Set(matches.map((match) => nameOf(match, voice))).size === 1;
  return isOneName
    ? voice.t(`scan.result.forms.${kind}`, { foods })
    : voice.t(`scan.result.drivers.${kind}`, { foods, found: wordFound(matches, voice) });
}

function wordSmall(matches: Matches, voice: Voice): string {
  const [first] = matches;
  const share = first && matches.length === 1 ? shareOf(first) : null;
  const foods = namesOf(matches, voice);
  return share === null
    ? voice.t('scan.result.drivers.small', { foods })
    : voice.t('scan.result.drivers.smallShare', { foods, percent: voice.number(share) });
}

function wordDriver(assessment: Assessment, voice: Voice): string {
  const { kind, matches } = verdictDriverOf(assessment);
  switch (kind) {
    case 'byThemselves':
    case 'tolerated':
      return wordWithLevel(matches, voice);
    case 'addsUp':
    case 'toleratedAddsUp':
      return wordSum(kind, matches, voice);
    case 'small':
      return wordSmall(matches, voice);
    case 'traces':
      return voice.t('scan.result.drivers.traces', { foods: wordTokens(matches, voice) });
    default:
      return voice.t(`scan.result.drivers.${kind}`, { foods: namesOf(matches, voice) });
  }
}

/** For a green that holds a potent food, unless the user said of that very food that it is fine. */
function wordPotent({ verdict, matches }: Assessment, voice: Voice): string | null {
  const potent = matches.filter((match) => match.potent && 'group' in match.decidedBy);
  return verdict === 'suitable' && potent.length > 0
    ? voice.t('scan.result.potent', { foods: namesOf(potent, voice) })
    : null;
}

/** What brought a label's verdict about. */
export function wordVerdict(assessment: Assessment, voice: Voice): WordedVerdict {
  const doubt = wordUncertainty(assessment, voice);
  return {
    sentence: wordDriver(assessment, voice),
    caveat: wordPotent(assessment, voice),
    doubt,
    banner: assessment.banner && doubt !== '',
  };
}
