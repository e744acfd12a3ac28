import { PORTIONS } from '../../domain/diary/entries';
import { likeliestSuspect } from '../../domain/insights/nextStep';
import { isMilder, tierOf } from '../../domain/insights/patternTiers';
import {
  type DiaryFindings,
  type Pattern,
  POSSIBLE_LINK_LIFT,
  type Rise,
} from '../../domain/patterns/findings';
import { capitalised } from '../../i18n/formats';
import type { Voice } from '../voice';
import { patternWording } from './patternWording';

const MOST_DISHES = 4;

export interface ScoreBar {
  label: string;
  score: number;
  /** A portion is a part of these meals. */
  of: 'these' | 'portion' | 'others';
}

export interface WordedEvidence {
  heading: string;
  text: string;
  /** Empty for a pattern without a lift, and for one that stands out by another measure than the bars'. */
  bars: ScoreBar[];
  barsNote: string;
  /** Empty unless the pattern is worth attention: any two sets of meals differ in something. */
  rises: { name: string; figure: string }[];
  risesTitle: string;
  /** The dishes that most often held it. Empty for a dish. */
  dishes: { name: string; figure: string }[];
}

function wordBars({ exposures, meanAfter, lift, evidence }: Pattern, { t }: Voice): ScoreBar[] {
  if (meanAfter === null || lift === null) return [];
  const portions = PORTIONS.flatMap((portion): ScoreBar[] => {
    const { count, meanAfter: score } = evidence.byPortion[portion];
    const label = t(`insights.evidence.portions.${portion}`, { total: count });
    return score === null ? [] : [{ label, score, of: 'portion' }];
  });
  const { count, meanAfter: others } = evidence.otherMeals;
  return [
    { label: t('insights.evidence.theseMeals', { total: exposures }), score: meanAfter, of: 'these' },
    ...(portions.length > 1 ? portions : []),
    ...(others === null
      ? []
      : [
          {
            label: t('insights.evidence.otherMeals', { total: count }),
            score: others,
            of: 'others',
          } as const,
        ]),
  ];
}

function wordBarsNote(pattern: Pattern, voice: Voice): string {
  const { t, number } = voice;
  const others = pattern.evidence.otherMeals.meanAfter;
  const looksSlight = others !== null && (pattern.meanAfter ?? 0) < others * POSSIBLE_LINK_LIFT;
  return [
    t('insights.evidence.barsNote'),
    t('insights.evidence.lift', {
      baseline: number(pattern.baseline ?? 0, 1),
      lift: patternWording(voice).lift(pattern.lift),
    }),
    ...(pattern.standsOut && looksSlight ? [t('insights.evidence.sharedHours')] : []),
  ].join(' ');
}

export function wordRise(
  { sign, after, otherwise }: Rise,
  { t, number }: Voice,
): WordedEvidence['rises'][number] {
  const isShare = sign === 'looseStools' || sign === 'badMoments';
  const shown = (value: number): string => (isShare ? `${Math.round(value * 100)}%` : number(value, 1));
  return {
    name: isShare ? t(`insights.evidence.${sign}`) : t(`diary.symptoms.${sign}`),
    figure: t('insights.evidence.rise', { after: shown(after), otherwise: shown(otherwise) }),
  };
}

export function wordEvidence(pattern: Pattern, findings: DiaryFindings, voice: Voice): WordedEvidence {
  const { t } = voice;
  const wording = patternWording(voice);
  const isSuspect = likeliestSuspect(findings) === pattern;
  const tier = tierOf(pattern, findings.patterns);
  const contents = wording.explainedBy(pattern, findings.patterns);
  const reading = isSuspect ? 'suspect' : contents && pattern.standsOut ? 'through' : tier;
  const reaction = pattern.standsOut || isSuspect ? pattern.reaction : null;
  const liftMisses = pattern.standsOut && pattern.lift !== null && isMilder(pattern);

  return {
    heading: t(isSuspect ? 'insights.evidence.suspect' : `insights.tiers.${tier}`),
    text: [
      reading === 'standsOut' && wording.reaction(pattern),
      t(`insights.evidence.reading.${reading}`, { contents }),
      liftMisses && t('insights.evidence.liftMisses', { lift: wording.lift(pattern.lift) }),
    ]
      .filter(Boolean)
      .join(' '),
    bars: liftMisses ? [] : wordBars(pattern, voice),
    barsNote: wordBarsNote(pattern, voice),
    rises: reaction?.rises.map((rise) => wordRise(rise, voice)) ?? [],
    risesTitle: reaction
      ? t(`insights.evidence.${reaction.hours.from > 0 ? 'rises' : 'risesSoon'}`, reaction.hours)
      : '',
    dishes: (pattern.kind === 'meal' ? [] : pattern.evidence.dishes.slice(0, MOST_DISHES)).map(
      ({ name, count, guessed }) => ({ name: capitalised(name), figure: wording.meals(count, guessed) }),
    ),
  };
}
