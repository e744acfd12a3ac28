import { sum } from '../../statistics';
import type { FactorLink } from '../findings';
import { mapInSlices, type Sliced } from '../slices';
import type { Candidate, Intake, Menu } from './candidates';
import { type View, viewsOf } from './design';
import { factorsOf, type Fit, fitGuesses, fitRecipes } from './fit';
import { type Curve, CURVES, EFFORT, PRIOR, TRIAL } from './parameters';
import { type Hypothesis, searchHypotheses } from './search';
import type { Way } from './series';
import { logSumExp } from './vectors';

/** Some triggers and their curve, with the log of their posterior odds against no trigger. */
interface Weighed {
  triggers: readonly Intake[];
  curve: Curve;
  fits: Fit[];
  log: number;
}

type Explanation = Omit<Weighed, 'log'> & { probability: number };

const logTotalOf = (all: readonly Weighed[]): number => logSumExp(all.map(({ log }) => log));

/** Someone with one trigger is likelier to have another: a beta-binomial prior on their number. */
const logPriorOf = (triggers: readonly Candidate[], way: Way): number =>
  sum(
    triggers.map(({ share }, others) =>
      Math.log(share * (others === 0 ? PRIOR.oddsOfOne * way.share : (others + 1) * PRIOR.oddsOfAnother)),
    ),
  );

/** The odds that add up, over the ways and the curves that a test can show, to the tested food's prior. */
function oddsInTrial(curve: Curve, way: Way): number {
  const shown = CURVES.filter(
    ({ peak: [from, to] }) => from >= TRIAL.peakHours.from && to <= TRIAL.peakHours.to,
  );
  return shown.includes(curve)
    ? ((1 - TRIAL.prior) ** -way.share - 1) / sum(shown.map(({ share }) => share))
    : 0;
}

/** A reaction shows in all of a way's series, or in just one. */
function logEvidenceOf(fits: readonly Fit[]): number {
  const logs = fits.map(({ logEvidence }) => logEvidence);
  const inOne = logSumExp(logs) + Math.log((1 - PRIOR.inAllSeries) / logs.length);
  return logSumExp([sum(logs) + Math.log(PRIOR.inAllSeries), inOne]);
}

/** Every single trigger under every curve, ranked by how far the series lean after it. */
function* rankedStarts(candidates: readonly Candidate[], views: readonly View[][]): Sliced<Hypothesis[]> {
  const starts = yield* mapInSlices([...CURVES.keys()], (curve) =>
    candidates.map(({ doses, share }, place) => {
      const leans = views.map((ofSeries) => Math.max(0, ofSeries[curve]!.leanAfter(doses)) ** 2);
      return { set: [place], curve, promise: sum(leans) + Math.log(share) };
    }),
  );
  return starts.flat().sort((a, b) => b.promise - a.promise);
}

/** The explanations that are left of one way of reacting, the likeliest first. */
function* explain(
  way: Way,
  views: readonly View[][],
  { candidates }: Menu,
  tested?: Intake,
): Sliced<Explanation[]> {
  const observations = sum(way.series.map(({ moments }) => moments.length));
  const effort = observations < EFFORT.longFromObservations ? EFFORT.short : EFFORT.long;
  // The food of a test keeps its odds whatever else is a trigger, so each hypothesis is weighed with and without it.
  function* weigh({ set, curve }: Hypothesis, fit: typeof fitGuesses): Sliced<Weighed[]> {
    const triggers = set.map((place) => candidates[place]!);
    const logPrior = logPriorOf(triggers, way) + Math.log(CURVES[curve]!.share);
    const oddsOfTested = tested ? oddsInTrial(CURVES[curve]!, way) : 0;
    const variants = [
      { triggers, logPrior },
      ...(tested && oddsOfTested > 0
        ? [{ triggers: [...triggers, tested], logPrior: logPrior + Math.log(oddsOfTested) }]
        : []),
    ];
    const weighed: Weighed[] = [];
    for (const variant of variants) {
      const fits = yield* mapInSlices(views, (ofSeries) => fit(ofSeries[curve]!.design(), variant.triggers));
      weighed.push({
        triggers: variant.triggers,
        curve: CURVES[curve]!,
        fits,
        log: variant.logPrior + logEvidenceOf(fits),
      });
    }
    return weighed;
  }
  const finished: Weighed[] = [];
  function* quick(hypothesis: Hypothesis): Sliced<number> {
    return logTotalOf(yield* weigh(hypothesis, fitGuesses));
  }
  function* whole(hypothesis: Hypothesis): Sliced<number> {
    const weighed = yield* weigh(hypothesis, (design, triggers) => fitRecipes(design, triggers, effort));
    finished.push(...weighed);
    return logTotalOf(weighed);
  }

  const starts = (yield* rankedStarts(candidates, views)).slice(0, effort.starts);
  yield* searchHypotheses(candidates, starts, effort, { quick, whole });
  if (tested) for (const curve of CURVES.keys()) yield* whole({ set: [], curve });
  else {
    // Without any trigger the curve hardly matters, so one stands for all.
    const [none] = yield* weigh({ set: [], curve: starts[0]?.curve ?? 0 }, fitGuesses);
    finished.push({ ...none!, log: 0 });
  }
  const logTotal = logTotalOf(finished);
  return finished
    .map(({ log, ...explanation }) => ({ ...explanation, probability: Math.exp(log - logTotal) }))
    .sort((a, b) => b.probability - a.probability);
}

export interface Posterior {
  /** That at least one of these is a trigger, in either way. */
  probabilityOf(some: readonly Intake[]): number;
  /** Of the likeliest explanation that has one of these, if any is left. */
  curveOf(some: readonly Intake[]): Curve | undefined;
  factors: FactorLink[];
}

/** Bayesian model averaging over sets of triggers and their curves. */
export function* posteriorOf(ways: readonly Way[], menu: Menu, tested?: Intake): Sliced<Posterior> {
  const views = yield* viewsOf(
    ways.flatMap(({ series }) => series),
    menu,
  );
  const byWay: Explanation[][] = [];
  for (const way of ways)
    byWay.push(
      yield* explain(
        way,
        way.series.map((series) => views.get(series)!),
        menu,
        tested,
      ),
    );
  const having = (some: readonly Intake[], explanations: readonly Explanation[]): Explanation[] =>
    explanations.filter(({ triggers }) => triggers.some((one) => some.includes(one)));
  const chanceOfNone = (some: readonly Intake[], explanations: readonly Explanation[]): number =>
    Math.max(0, 1 - sum(having(some, explanations).map(({ probability }) => probability)));
  const links = byWay.flatMap(([likeliest]) => likeliest!.fits.flatMap(factorsOf));
  return {
    probabilityOf: (some) => 1 - byWay.reduce((inNeither, way) => inNeither * chanceOfNone(some, way), 1),
    curveOf: (some) => having(some, byWay.flat()).sort((a, b) => b.probability - a.probability)[0]?.curve,
    factors: links.filter((link) => links.find(({ factor }) => factor === link.factor) === link),
  };
}
