import { dateOfDay, type Day } from '../../domain/diary/days';
import { capitalised } from '../../i18n/formats';
import type { Voice } from '../voice';

/** "Today", "Yesterday", or the date by a date-fns pattern, with its year when that is not this one. */
export function wordDay(day: Day, today: Day, pattern: string, voice: Voice): string {
  const { t } = voice;
  if (day === today) return t('diary.days.today');
  if (day === today - 1) return t('diary.days.yesterday');
  const date = dateOfDay(day);
  const thisYear = date.getFullYear() === dateOfDay(today).getFullYear();
  return capitalised(voice.date(date, thisYear ? pattern : `${pattern} yyyy`));
}
