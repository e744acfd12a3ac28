import { foodById } from '../../domain/foods/catalogue';
import { MAY_HIDE_ONION } from '../../domain/foods/families';
import type { Assessment, TriggerMatch } from '../../domain/scoring/assessment';
import { verdictDriverOf } from '../../domain/scoring/verdictDriver';
import { wordFood, wordGroupList, wordWithGroups } from '../tolerances/wordTolerances';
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

/** A longer token is a run of badly read text more often than one ingredient. */
const MOST_WORDS_WITH_SHARE = 4;
const MOST_REASONS = 3;

const mayHideOnion = ({ foodId }: TriggerMatch): boolean => MAY_HIDE_ONION.includes(foodId);

/** The catalogue's name for a sauce or a mix is only a class, so the label's own words say more. */
const nameOf = (match: TriggerMatch, voice: Voice): string =>
  mayHideOnion(match) ? quoted(match.token) : wordFood(match.foodId, voice);

const namesOf = (matches: Matches, voice: Voice): string =>
  nameList(
    matches.map((match) => nameOf(match, voice)),
    voice,
  );

/** Whether the text does not name it: its spelling is guessed, it stands outside the list, or a dish implies it. */
const isPresumed = ({ doubt, foodId }: TriggerMatch): boolean =>
  doubt === 'doubtfulFood' ? foodById(foodId)?.class !== 'doubtful' : doubt !== null;

/**
 * "38% roasted chicory". A share is that of the printed ingredient, and not of the trigger in it, so it keeps the
 * label's words. Inside a sub-list it may be a share of that part only, and is not said.
 */
function wordShare(match: TriggerMatch, { number }: Voice): string | null {
  const { percentage, inSubList, token } = match;
  if (percentage === null || inSubList || isPresumed(match)) return null;
  return token.split(' ').length <= MOST_WORDS_WITH_SHARE ? `${number(percentage)}% ${token}` : null;
}

const wordOnlyShare = ([match, another]: Matches, voice: Voice): string | null =>
  match && !another ? wordShare(match, voice) : null;

/** How a sentence starts. Never "mostly": a first ingredient is often less than half of a product. */
function wordFound(matches: Matches, voice: Voice): string {
  const foods = wordOnlyShare(matches, voice) ?? namesOf(matches, voice);
  return voice.t(`scan.result.found.${matches.some(isPresumed) ? 'presumed' : 'contains'}`, { foods });
}

/** Names the foods that share the heaviest one's level, so that one clause is true of them all. */
function wordWithLevel(matches: Matches, voice: Voice): string {
  const { t } = voice;
  const named = matches.filter((match) => !mayHideOnion(match));
  const lead = named.find((match) => !isPresumed(match)) ?? named[0];
  if (!lead) {
    const kind = matches.every((match) => match.level === 'tolerates') ? 'light' : 'mayHide';
    return t(`scan.result.drivers.${kind}`, { foods: namesOf(matches, voice) });
  }
  const { level } = lead;
  const alike = named.filter((match) => match.level === level && isPresumed(match) === isPresumed(lead));
  const found = wordFound(alike, voice);
  if (level === 'unknown') return `${wordWithGroups(found, alike, voice)}.`;
  // Someone who tolerates GOS does not avoid beans as such, but their fructans.
  const needsGroup = alike.some(({ groups, decidedBy }) => groups.length > 1 && 'group' in decidedBy);
  if (level === 'tolerates' || !needsGroup) return t(`scan.result.withLevel.${level}`, { found });
  const groups = alike.flatMap(({ decidedBy }) => ('group' in decidedBy ? decidedBy.group : []));
  return t(`scan.result.withGroup.${level}`, { found, groups: wordGroupList(groups, voice) });
}

function wordSum(kind: 'addsUp' | 'toleratedAddsUp', matches: Matches, voice: Voice): string {
  const foods = namesOf(matches, voice);
  const isOneName = new Set(matches.map((match) => nameOf(match, voice))).size === 1;
  return isOneName
    ? voice.t(`scan.result.forms.${kind}`, { foods })
    : voice.t(`scan.result.drivers.${kind}`, { foods, found: wordFound(matches, voice) });
}

function wordSmall(matches: Matches, voice: Voice): string {
  const share = wordOnlyShare(matches, voice);
  return share
    ? voice.t('scan.result.drivers.smallShare', { share })
    : voice.t('scan.result.drivers.small', { foods: namesOf(matches, voice) });
}

const isPart = ({ uncertaintyCauses }: Assessment): boolean =>
  uncertaintyCauses.includes('looksCut') || uncertaintyCauses.includes('textCut');

function wordDriver(assessment: Assessment, voice: Voice): string {
  const { kind, matches } = verdictDriverOf(assessment);
  switch (kind) {
    case 'byThemselves':
    case 'tolerated':
      return wordWithLevel(matches, voice);
    case 'addsUp':
    case 'toleratedAddsUp':
      return wordSum(kind, matches, voice);
    case 'noTriggers':
      return voice.t(`scan.result.drivers.${isPart(assessment) ? 'noTriggersInPart' : kind}`);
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

/** A warning's reason in a few words, to compare products by: "44% onion, wheat". */
export function wordReason(assessment: Assessment, voice: Voice): string {
  if (assessment.verdict === 'suitable') return '';
  const reasons = verdictDriverOf(assessment).matches.map(
    (match) => wordShare(match, voice) ?? nameOf(match, voice) + (isPresumed(match) ? '?' : ''),
  );
  return [...new Set(reasons)].slice(0, MOST_REASONS).join(', ');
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
