import { foodById } from '../../domain/lexicon/foods';
import type { Assessment, TriggerMatch } from '../../domain/scoring/assessment';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { verdictDriverOf } from '../../domain/scoring/verdictDriver';
import { type Voice, nameList } from '../voice';

/** What brought the verdict about, and a caveat for a green that holds a potent food. */
export function wordVerdict(
  assessment: Assessment,
  levels: ToleranceLevels,
  voice: Voice,
): { sentence: string; caveat: string | null } {
  const { t, language } = voice;
  const foodsOf = (named: readonly TriggerMatch[]): string =>
    nameList(
      named.map((match) => foodById(match.foodId)?.name[language] ?? match.token),
      voice,
    );
  const { kind, matches } = verdictDriverOf(assessment, levels);
  // Two forms of one food take the label's own words, or "wheat" would add up by itself.
  const addsUpForms =
    (kind === 'addsUp' || kind === 'toleratedAddsUp') &&
    new Set(matches.map((match) => match.foodId)).size === 1;
  const foods = addsUpForms
    ? nameList(
        matches.map((match) => match.token),
        voice,
      )
    : foodsOf(matches);
  const groups = nameList(
    matches.map((match) => t(`common.groupsInSentence.${match.group}`)),
    voice,
  );
  const potent = assessment.verdict === 'suitable' ? assessment.matches.filter((match) => match.potent) : [];
  return {
    sentence: t(`scan.result.drivers.${kind}`, { foods, groups }),
    caveat: potent.length > 0 ? t('scan.result.potent', { foods: foodsOf(potent) }) : null,
  };
}

export function wordUncertainty(
  { uncertaintyCauses, matches, gaps, confidence }: Assessment,
  voice: Voice,
): string {
  return uncertaintyCauses
    .map((cause) =>
      voice.t(`scan.result.uncertain.${cause}`, {
        percent: Math.floor(confidence * 100),
        tokens: nameList(
          [
            ...matches.filter((match) => match.doubt === cause),
            ...gaps.filter((gap) => gap.kind === cause),
          ].map(({ token }) => `“${token}”`),
          voice,
        ),
      }),
    )
    .join(' ');
}

/** Where a trigger stands on the label, its share, and any doubt about it. */
export function wordMatchFacts(
  { position, inSubList, percentage, doubt }: TriggerMatch,
  { t, number }: Voice,
): string[] {
  const place = t(`scan.result.place.${inSubList ? 'within' : position === 1 ? 'first' : 'later'}`, {
    position,
  });
  return [
    ...(doubt === 'beforeHeading' ? [] : [place]),
    ...(percentage === null ? [] : [`${number(percentage)}%`]),
    ...(doubt ? [t(`scan.result.doubts.${doubt}`)] : []),
  ];
}
