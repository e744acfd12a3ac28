import { dateOfDay, type Day } from '../../domain/diary/days';
import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import { type ChecklistItem, countDone } from '../../domain/plan/checklist';
import type { Period } from '../../domain/plan/periods';
import { areWeeksOver, type Challenge, isPaused, phaseOf, weekOf } from '../../domain/plan/plan';
import type { PlanReport } from '../../domain/plan/report';
import { capitalised } from '../../i18n/formats';
import { wordResultBriefly } from '../foodTests/wordResult';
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

export function wordPeriod(
  period: Period,
  { t, date, number }: Voice,
): Record<'name' | 'dates' | 'score' | 'basis', string> {
  const { kind, first, last, score, days, ratedDays, looseDays } = period;
  const isEndOnly = kind === 'leavingOut' && days <= last - first;
  const rated = t(isEndOnly ? 'plan.figures.ratedOfLast' : 'plan.figures.rated', { ratedDays, days });
  return {
    name: t(`plan.phases.${kind}`),
    dates: [...new Set([first, last])].map((day) => date(dateOfDay(day), 'd MMM')).join(' – '),
    score: score === null ? '–' : number(score, 1),
    basis: looseDays > 0 ? `${rated}, ${t('plan.figures.loose', { looseDays })}` : rated,
  };
}
