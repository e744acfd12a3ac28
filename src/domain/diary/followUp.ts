import { OUTCOME_WINDOW_HOURS } from '../patterns/mealOutcomes';
import { momentAmong, type DayContext } from './clocks';
import { dayOf, HOUR } from './days';
import { isRating, type MealEntry, type Moment } from './entries';
import { partOfDay, wakingDayOf, wakingPartOf } from './partsOfDay';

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

const wasLastNight = (meal: MealEntry, now: Moment): boolean =>
  wakingDayOf(meal) === dayOf(now) - 1 && wakingPartOf(meal) === 'evening';

/** What to ask about last night's meal, or null when there was none or a symptom entry has followed it. */
export function followUpOf(context: DayContext): FollowUp | null {
  const { entries, now } = context;
  if (partOfDay(now) === 'night') return null;
  const eaten = entries.filter((entry) => entry.type === 'meal').filter((meal) => wasLastNight(meal, now));
  if (eaten.length === 0) return null;

  const eatenAt = Math.max(...eaten.map(({ at }) => at));
  const follows = ({ at }: Moment): boolean =>
    at >= eatenAt + OUTCOME_WINDOW_HOURS.from * HOUR && at <= eatenAt + OUTCOME_WINDOW_HOURS.to * HOUR;
  if (entries.filter(isRating).some(follows)) return null;

  const times: FollowUpTime[] = PRESETS.map(({ name, daysAgo, minute }) => ({
    name,
    moment: momentAmong(context, dayOf(now) - daysAgo, minute),
  })).filter(({ moment }) => moment.at < now.at && follows(moment));
  if (follows(now)) times.push({ name: 'now', moment: now });
  return times.length > 0 ? { meals: eaten.filter(({ at }) => at === eatenAt), times } : null;
}
