import { type GutMeasure, scaleOf } from '../../domain/insights/dailySeries';
import { type Progress, WEEK } from '../../domain/insights/progress';
import type { Voice } from '../voice';
import { wordMeasure } from './wordChart';

/** In tenths: a point of the total, half a point of one symptom, and for stools about two days in seven. */
const NOTICEABLE = { total: 10, symptom: 5, stools: 2.5 };
/** Weeks whose numbers of rated days differ by this many are not alike, whatever their means. */
const OTHER_DAYS = 2;

export type Direction = 'lower' | 'same' | 'higher';

const inTenths = (score: number): number => Math.round(score * 10);

const directionOf = (tenths: number, noticeable: number): Direction =>
  Math.abs(tenths) < noticeable ? 'same' : tenths < 0 ? 'lower' : 'higher';

interface WordedProgress {
  figure: string;
  unit: string;
  change: { direction: Direction; text: string } | null;
}

function wordStools({ score, ratedDays, earlier }: Progress, { t }: Voice): WordedProgress {
  const lead = {
    figure: String(Math.round(score * ratedDays)),
    unit: t('insights.progress.stools.unit', { count: ratedDays }),
  };
  if (!earlier) return { ...lead, change: null };

  const direction = directionOf(10 * (score - earlier.score), NOTICEABLE.stools);
  const text =
    direction === 'same'
      ? t(`insights.progress.${earlier.when}.same`)
      : t(`insights.progress.stools.${earlier.when}.${direction}`);
  return { ...lead, change: { direction, text } };
}

export function wordProgress(progress: Progress, measure: GutMeasure, voice: Voice): WordedProgress {
  if (measure === 'stools') return wordStools(progress, voice);
  const { t, number } = voice;
  const { score, ratedDays, earlier } = progress;
  const shown = (tenths: number): string => number(tenths / 10, 1);
  const unit = t(
    WEEK - ratedDays >= OTHER_DAYS ? 'insights.progress.unitOfSomeDays' : 'insights.progress.unit',
    {
      top: scaleOf(measure).top,
      measure: wordMeasure(measure, voice),
      days: ratedDays,
    },
  );
  const lead = { figure: shown(inTenths(score)), unit };
  if (!earlier) return { ...lead, change: null };

  // The change is taken between the figures as shown, so that it adds up.
  const tenths = inTenths(score) - inTenths(earlier.score);
  const direction = directionOf(tenths, measure === 'symptoms' ? NOTICEABLE.total : NOTICEABLE.symptom);
  const change = t(`insights.progress.${earlier.when}.${direction}`, { points: shown(Math.abs(tenths)) });
  const differs = earlier.when === 'weekBefore' && Math.abs(earlier.ratedDays - ratedDays) >= OTHER_DAYS;
  const text = differs ? t('insights.progress.earlierDays', { change, days: earlier.ratedDays }) : change;
  return { ...lead, change: { direction, text } };
}
