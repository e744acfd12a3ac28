import type { Pattern } from '../../domain/patterns/findings';
import type { Voice } from '../voice';
import { patternWording } from './patternWording';

function wordFacts({ possibleLink, exposures, evidence, lift }: Pattern, voice: Voice): string[] {
  const wording = patternWording(voice);
  return [
    ...(possibleLink ? [voice.t('insights.possibleLink')] : []),
    wording.meals(exposures, evidence.guessedMeals),
    ...(lift === null ? [] : [voice.t('insights.pattern.namedLift', { lift: wording.lift(lift) })]),
  ];
}

function spokenRow(pattern: Pattern, all: readonly Pattern[], voice: Voice): string {
  const wording = patternWording(voice);
  return [wording.name(pattern), wording.judgement(pattern, all), ...wordFacts(pattern, voice)].join(', ');
}

/** The row of what stands out. */
export function wordLeadRow(
  pattern: Pattern,
  all: readonly Pattern[],
  voice: Voice,
): Record<'name' | 'text' | 'facts' | 'spoken', string> {
  const wording = patternWording(voice);
  const text = [wording.reaction(pattern), wording.sources(pattern), wording.inseparable(pattern)]
    .filter(Boolean)
    .join(' ');
  const facts = wordFacts(pattern, voice).join(' · ');
  return { name: wording.name(pattern), text, facts, spoken: `${spokenRow(pattern, all, voice)}. ${text}` };
}

function wordAside(pattern: Pattern, all: readonly Pattern[], voice: Voice): string {
  const { t } = voice;
  const contents = patternWording(voice).explainedBy(pattern, all);
  if (!contents) return pattern.judged ? '' : t('insights.tiers.notJudged');
  if (pattern.kind === 'meal') return t('insights.pattern.contains', { contents });
  return [t('insights.pattern.itsGroup'), ...(pattern.possibleLink ? [t('insights.possibleLink')] : [])].join(
    ' · ',
  );
}

/** A pattern on one line. Its aside is empty unless it needs another reading than its neighbours. */
export function wordPatternLine(
  pattern: Pattern,
  all: readonly Pattern[],
  voice: Voice,
): Record<'name' | 'aside' | 'meals' | 'lift' | 'spoken', string> {
  const wording = patternWording(voice);
  return {
    name: wording.name(pattern),
    aside: wordAside(pattern, all, voice),
    meals: wording.meals(pattern.exposures, 0),
    lift: wording.lift(pattern.lift),
    spoken: spokenRow(pattern, all, voice),
  };
}
