import { dateOfDay, type Day } from '../../domain/diary/days';
import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import { LEAST_DAYS } from '../../domain/insights/progress';
import { type ChecklistItem, countDone } from '../../domain/plan/checklist';
import type { Effect, Period } from '../../domain/plan/periods';
import { areWeeksOver, type Challenge, isPaused, phaseOf, weekOf } from '../../domain/plan/plan';
import type { PlanReport } from '../../domain/plan/report';
import { capitalised } from '../../i18n/formats';
import { wordResultBriefly } from '../foodTests/wordResult';
import { wordDay, wordDays, wordFigure } from '../summary/phrases';
import { wordChange } from '../summary/wordChange';
import { wordFood, wordGroupList } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';

/** "Leaving out, week 3 of 4", "Tests: 4 of 9" */
export function wordPosition({ plan, checklist }: PlanReport, today: Day, { t, date }: Voice): string {
  const { end, weeks } = plan;
  if (end) return t(`plan.position.${end.kind}`, { date: date(dateOfDay(end.day)) });
  if (isPaused(plan)) return t('plan.position.paused');
  if (phaseOf(plan) === 'testing')
    return t('plan.position.testing', { done: countDone(checklist), all: checklist.length });
  return areWeeksOver(plan, today)
    ? t('plan.position.weeksOver', { weeks })
    : t('plan.position.leavingOut', { week: weekOf(plan, today), weeks });
}

/** In lower case, to stand inside a sentence. */
export function wordChallenge(challenge: Challenge, voice: Voice): string {
  if (challenge === 'otherFructans') return voice.t('plan.checklist.otherFructans');
  const group = FODMAP_GROUPS.find((each) => each === challenge);
  return group ? wordGroupList([group], voice) : wordFood(challenge, voice);
}

/** "Lactose (milk)", and how that test went or stands. */
export function wordChecklistItem(
  { challenge, state, outcome }: ChecklistItem,
  voice: Voice,
): { title: string; detail: string } {
  const name = capitalised(wordChallenge(challenge, voice));
  const foodId = outcome?.test.foodId ?? challenge;
  return {
    title: foodId === challenge ? name : `${name} (${wordFood(foodId, voice)})`,
    detail: state === 'tested' ? wordResultBriefly(outcome!, voice) : voice.t(`plan.checklist.${state}`),
  };
}

/** `basis` says which days its figure rests on. */
export function wordPeriod(
  period: Period,
  voice: Voice,
): Record<'name' | 'dates' | 'score' | 'basis', string> {
  const { kind, first, figures } = period;
  const count = figures.ratedDays;
  return {
    name: voice.t(`plan.phases.${kind}`),
    dates: wordDays(period, voice),
    score: wordFigure(count >= LEAST_DAYS ? figures.means.symptoms : null, voice),
    basis:
      figures.first > first
        ? voice.t('plan.figures.ratedSince', { count, date: wordDay(figures.first, voice) })
        : voice.t('plan.figures.rated', { count }),
  };
}

/** The scores stand beside it, so only another measure brings its own figures. */
export function wordEffect({ kind, change }: Effect, voice: Voice): string {
  const answer = voice.t(`plan.effect.${kind}`);
  return change && change.measure !== 'score'
    ? `${answer} ${voice.t('plan.effect.change', wordChange(change, voice))}`
    : answer;
}
