import { OUTCOME_WINDOW_HOURS } from '../patterns/mealOutcomes';
import { momentAmong, type DayContext } from './clocks';
import { dayOf, minuteOfDay, HOUR } from './days';
import { symptomTotal, type MealEntry, type Moment } from './entries';

/** In minutes of the day. */
const EVENING_FROM = 17 * 60;
const MORNING_FROM = 5 * 60;
const PRESETS = [
  { name: 'evening', daysAgo: 1, minute: 22 * 60 + 30 },
  { name: 'night', daysAgo: 0, minute: 3 * 60 },
  { name: 'morning', daysAgo: 0, minute: 7 * 60 + 30 },
] as const;

export interface FollowUpTime {
  name: (typeof PRESETS)[number]['name'] | 'now';
  moment: Moment;
}

export interface FollowUp {
  /** The night's last meal: several entries when several foods were logged together. */
  meals: MealEntry[];
  /** Never empty. Each has passed, and gives the meal an outcome. */
  times: FollowUpTime[];
}

function wasLastNight(meal: MealEntry, now: Moment): boolean {
  const daysAgo = dayOf(now) - dayOf(meal);
  if (daysAgo === 1) return minuteOfDay(meal) >= EVENING_FROM;
  return daysAgo === 0 && minuteOfDay(meal) < MORNING_FROM;
}

/** What to ask about last night's meal, or null when there was none or a symptom entry has followed it. */
export function followUpOf(context: DayContext): FollowUp | null {
  const { entries, now } = context;
  if (minuteOfDay(now) < MORNING_FROM) return null;
  const eaten = entries.filter((entry) => entry.type === 'meal').filter((meal) => wasLastNight(meal, now));
  if (eaten.length === 0) return null;

  const eatenAt = Math.max(...eaten.map(({ at }) => at));
  const follows = ({ at }: Moment): boolean =>
    at >= eatenAt + OUTCOME_WINDOW_HOURS.from * HOUR && at <= eatenAt + OUTCOME_WINDOW_HOURS.to * HOUR;
  if (entries.some((entry) => entry.type === 'symptom' && symptomTotal(entry) !== null && follows(entry))) {
    return null;
  }

  const times: FollowUpTime[] = PRESETS.map(({ name, daysAgo, minute }) => ({
    name,
    moment: momentAmong(context, dayOf(now) - daysAgo, minute),
  })).filter(({ moment }) => moment.at < now.at && follows(moment));
  if (follows(now)) times.push({ name: 'now', moment: now });
  return times.length > 0 ? { meals: eaten.filter(({ at }) => at === eatenAt), times } : null;
}
