import { useTranslation } from 'react-i18next';
import { dateOfDay, type Day } from '../../domain/diary/days';
import { useToday } from '../../hooks/diary/useToday';
import { capitalised } from '../../i18n/formats';
import { useFormats } from '../../i18n/useFormats';

/** "Today", "Yesterday", or the date by a date-fns pattern, with its year when that is not this one. */
export function useDayName(): (day: Day, pattern: string) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (day, pattern) => {
    if (day === today) return t('diary.days.today');
    if (day === today - 1) return t('diary.days.yesterday');
    const date = dateOfDay(day);
    const thisYear = date.getFullYear() === dateOfDay(today).getFullYear();
    return capitalised(formats.date(date, thisYear ? pattern : `${pattern} yyyy`));
  };
}
