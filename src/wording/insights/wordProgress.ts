import { HIGHEST_SCORE } from '../../domain/diary/entries';
import type { Progress } from '../../domain/insights/progress';
import type { Voice } from '../voice';

/** One step of one symptom's slider. */
const NOTICEABLE_POINTS = 1;

export type Direction = 'lower' | 'same' | 'higher';

const inTenths = (score: number): number => Math.round(score * 10);

export function wordProgress(
  { score, earlier }: Progress,
  { t, number }: Voice,
): { figure: string; unit: string; change: { direction: Direction; text: string } | null } {
  // The change is taken between the figures as shown, so that it adds up.
  const shown = (tenths: number): string => number(tenths / 10, 1);
  const lead = { figure: shown(inTenths(score)), unit: t('insights.progress.unit', { top: HIGHEST_SCORE }) };
  if (!earlier) return { ...lead, change: null };

  const tenths = inTenths(score) - inTenths(earlier.score);
  const direction = Math.abs(tenths) < inTenths(NOTICEABLE_POINTS) ? 'same' : tenths < 0 ? 'lower' : 'higher';
  const text = t(`insights.progress.${earlier.when}.${direction}`, { points: shown(Math.abs(tenths)) });
  return { ...lead, change: { direction, text } };
}
