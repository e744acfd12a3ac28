import type { Moment } from '../../diary/entries';
import { mean } from '../../statistics';
import { highestOfEach } from '../checkIns';
import type { Sliced } from '../slices';
import type { Rating, Timeline } from '../timeline';
import { backgroundOf, type Covariate } from './background';
import { BACKGROUND, EFFECT, LEAST_SPREAD, PRIOR, SILENCE } from './parameters';
import type { Silence } from './silence';
import { centralMoment, type Vector } from './vectors';

/** One thing that is observed over time. */
export interface Series {
  /** Oldest first. Series of the same entries share this list. */
  moments: readonly Moment[];
  /** In spreads from their mean. */
  values: Vector;
  background: Covariate[];
  /** How much of a trigger's usual effect shows in it. */
  effectShare: number;
}

/** A way of reacting, with its share of all triggers. It shows in some or all of its series. */
export interface Way {
  series: Series[];
  share: number;
}

/** The square root keeps one terrible day from outweighing many bad ones. */
function inSpreads(points: Vector, leastSpread: number): Vector {
  const roots = points.map((value) => Math.sqrt(value + leastSpread));
  const centre = mean(roots)!;
  const size = Math.min(1, Math.sqrt(centralMoment(points, 2)) / leastSpread);
  const scale = size / (Math.sqrt(centralMoment(roots, 2)) || 1);
  return roots.map((root) => (root - centre) * scale);
}

const urgencyOf = ({ entry }: Rating): number => entry.urgency ?? 0;

/** People react with their belly (every symptom but urgency), or with their bowels (urgency and loose stools). */
export function* waysOf(timeline: Timeline, silence: Silence | null): Sliced<Way[]> {
  const seriesOf = <Item extends Moment>(
    moments: readonly Item[],
    pointsOf: (item: Item) => number,
    leastSpread: number,
    effectShare: number,
  ): Series => ({
    moments,
    values: inSpreads(moments.map(pointsOf), leastSpread),
    background: backgroundOf(timeline, moments),
    effectShare,
  });
  const ratings = highestOfEach(timeline.ratings, ({ total }) => total);
  const onHeight = silence ? SILENCE.effect.onHeight : 1;
  const belly = seriesOf(ratings, (rating) => rating.total - urgencyOf(rating), LEAST_SPREAD.belly, onHeight);
  const urgency = seriesOf(ratings, urgencyOf, LEAST_SPREAD.urgency, onHeight);
  // Urgency that merely comes with a bad belly is no second piece of evidence.
  urgency.background.push({ values: belly.values, prior: BACKGROUND.bellyOnUrgency });
  yield;
  const formOf = ({ form }: { form: number }): number => form;
  const stools = seriesOf(highestOfEach(timeline.stools, formOf), formOf, LEAST_SPREAD.stools, 1);

  function timingOf({ badMoments, calmMoments, habitAt }: Silence): Series {
    const bad = new Set<Moment>(badMoments);
    const moments = [...badMoments, ...calmMoments].sort((a, b) => a.at - b.at);
    const share = bad.size / moments.length;
    const spread = Math.max(LEAST_SPREAD.badMoments, Math.sqrt(share * (1 - share)));
    const effectShare = SILENCE.effect.addedChance / spread / EFFECT.mean;
    const timing = seriesOf(moments, (one) => Number(bad.has(one)), LEAST_SPREAD.badMoments, effectShare);
    timing.background.push({ values: moments.map(habitAt), prior: BACKGROUND.ratingHabit });
    return timing;
  }
  return [
    { series: silence ? [belly, timingOf(silence)] : [belly], share: PRIOR.onBelly },
    { series: [urgency, stools], share: 1 - PRIOR.onBelly },
  ]
    .map((way) => ({ ...way, series: way.series.filter(({ moments }) => moments.length > 0) }))
    .filter(({ series }) => series.length > 0);
}
