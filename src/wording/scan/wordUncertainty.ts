import type { Assessment, UncertaintyCause } from '../../domain/scoring/assessment';
import { verdictDriverOf } from '../../domain/scoring/verdictDriver';
import { nameList, quoted, type Voice } from '../voice';

export const wordTokens = (named: readonly { token: string }[], voice: Voice): string =>
  nameList(
    named.map(({ token }) => quoted(token)),
    voice,
  );

/** Whether the verdict's sentence, or a weightier cause, says this already. */
function isSaidAlready(cause: UncertaintyCause, assessment: Assessment): boolean {
  if (cause === 'notAList') return assessment.verdict === 'unknown';
  if (cause === 'unknownWord') return assessment.uncertaintyCauses.includes('lowConfidence');
  return cause === 'doubtfulFood' && verdictDriverOf(assessment).kind === 'traces';
}

/** Why a result is uncertain. Empty when nothing is left to say. */
export function wordUncertainty(assessment: Assessment, voice: Voice): string {
  const { uncertaintyCauses, matches, gaps, confidence } = assessment;
  // The tag is enough for a warning that stands whatever the doubt. Each trigger's row has its own.
  if (assessment.verdict !== 'suitable' && !assessment.banner) return '';
  const percent = Math.floor(confidence * 100);
  return uncertaintyCauses
    .filter((cause) => !isSaidAlready(cause, assessment))
    .map((cause) => {
      if (cause === 'lowConfidence' && percent === 0) return voice.t('scan.result.uncertain.noneRecognised');
      const concerned = [
        ...matches.filter(({ doubt }) => doubt === cause),
        ...gaps.filter(({ kind }) => kind === cause),
      ];
      return voice.t(`scan.result.uncertain.${cause}`, { percent, tokens: wordTokens(concerned, voice) });
    })
    .join(' ');
}
