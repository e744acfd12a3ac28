import { TRACE_WEIGHT } from '../../domain/foods/catalogue';
import { MAY_HIDE_ONION } from '../../domain/foods/families';
import type { Assessment, TriggerMatch, UncertaintyCause } from '../../domain/scoring/assessment';
import { verdictDriverOf } from '../../domain/scoring/verdictDriver';
import { nameList, quoted, type Voice } from '../voice';

const MOST_CAUSES = 2;

export const wordTokens = (named: readonly { token: string }[], voice: Voice): string =>
  nameList(
    named.map(({ token }) => quoted(token)),
    voice,
  );

/** Whether the verdict's sentence, or a weightier cause, says this already. */
function isSaidAlready(cause: UncertaintyCause, assessment: Assessment): boolean {
  const isLittleKnown = assessment.uncertaintyCauses.includes('lowConfidence');
  if (cause === 'notAList') return assessment.verdict === 'unknown' || isLittleKnown;
  if (cause === 'unknownWord') return isLittleKnown;
  if (cause !== 'doubtfulFood') return false;
  const { kind, matches } = verdictDriverOf(assessment);
  const saysMayHide =
    kind === 'byThemselves' && matches.every(({ foodId }) => MAY_HIDE_ONION.includes(foodId));
  return assessment.uncertaintyCauses.length > 1 || kind === 'traces' || saysMayHide;
}

/** Traces are named only when there is nothing else. */
function weightiest(matches: readonly TriggerMatch[]): readonly TriggerMatch[] {
  const substantial = matches.filter(({ weight }) => weight > TRACE_WEIGHT);
  return substantial.length > 0 ? substantial : matches;
}

/** Why a result is uncertain. Empty when nothing is left to say. */
export function wordUncertainty(assessment: Assessment, voice: Voice): string {
  const { uncertaintyCauses, matches, gaps, confidence } = assessment;
  if (!assessment.tag) return '';
  const percent = Math.floor(confidence * 100);
  return uncertaintyCauses
    .filter((cause) => !isSaidAlready(cause, assessment))
    .slice(0, MOST_CAUSES)
    .map((cause) => {
      if (cause === 'lowConfidence' && percent === 0) return voice.t('scan.result.uncertain.noneRecognised');
      const concerned = [
        ...weightiest(matches.filter(({ doubt }) => doubt === cause)),
        ...gaps.filter(({ kind }) => kind === cause),
      ];
      return voice.t(`scan.result.uncertain.${cause}`, { percent, tokens: wordTokens(concerned, voice) });
    })
    .join(' ');
}
