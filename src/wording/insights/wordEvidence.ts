import { PORTIONS } from '../../domain/diary/entries';
import { likeliestSuspect } from '../../domain/insights/nextStep';
import { tierOf } from '../../domain/insights/patternTiers';
import { POSSIBLE_LINK_LIFT, type DiaryFindings, type Pattern } from '../../domain/patterns/findings';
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
  bars: ScoreBar[];
  barsNote: string;
  /** Empty unless the pattern is worth attention: any two sets of meals differ in something. */
  rises: { name: string; figure: string }[];
  /** The dishes that most often held it. Empty for a dish. */
  dishes: { name: string; figure: string }[];
}

function wordBars({ exposures, meanAfter, evidence }: Pattern, { t }: Voice): ScoreBar[] {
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
  const delay = pattern.evidence.usualDelayHours;
  const looksSlight = others !== null && pattern.meanAfter < others * POSSIBLE_LINK_LIFT;
  return [
    t('insights.evidence.barsNote'),
    ...(pattern.standsOut && delay !== null ? [t('insights.evidence.delay', { count: delay })] : []),
    t('insights.evidence.lift', {
      baseline: number(pattern.baseline, 1),
      lift: patternWording(voice).lift(pattern.lift),
    }),
    ...(pattern.standsOut && looksSlight ? [t('insights.evidence.sharedHours')] : []),
  ].join(' ');
}

function wordRises({ evidence }: Pattern, { t, number }: Voice): WordedEvidence['rises'] {
  return evidence.rises.map(({ sign, after, otherwise }) =>
    sign === 'looseStools'
      ? {
          name: t('insights.evidence.looseStools'),
          figure: t('insights.evidence.rise', {
            after: `${Math.round(after * 100)}%`,
            otherwise: `${Math.round(otherwise * 100)}%`,
          }),
        }
      : {
          name: t(`diary.symptoms.${sign}`),
          figure: t('insights.evidence.rise', { after: number(after, 1), otherwise: number(otherwise, 1) }),
        },
  );
}

export function wordEvidence(pattern: Pattern, findings: DiaryFindings, voice: Voice): WordedEvidence {
  const { t } = voice;
  const wording = patternWording(voice);
  const isSuspect = likeliestSuspect(findings) === pattern;
  const tier = tierOf(pattern, findings.patterns);
  const contents = wording.explainedBy(pattern, findings.patterns);
  const reading = isSuspect ? 'suspect' : contents && pattern.standsOut ? 'through' : tier;

  return {
    heading: t(isSuspect ? 'insights.evidence.suspect' : `insights.tiers.${tier}`),
    text: [
      reading === 'standsOut' && wording.reaction(pattern),

      t(`insights.evidence.reading.${reading}`, { contents }),
    ]
      .filter(Boolean)
      .join(' '),
    bars: wordBars(pattern, voice),
    barsNote: wordBarsNote(pattern, voice),
    rises: pattern.standsOut || isSuspect ? wordRises(pattern, voice) : [],
    dishes: (pattern.kind === 'meal' ? [] : pattern.evidence.dishes.slice(0, MOST_DISHES)).map(
      ({ name, count, guessed }) => ({ name: capitalised(name), figure: wording.meals(count, guessed) }),
    ),
  };
}
