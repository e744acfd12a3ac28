import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { momentOn } from '../domain/diary/clocks';
import { clockText, dateOfDay, dayOf, minuteOfDay } from '../domain/diary/days';
import type { Language } from '../domain/language';
import { deviceClock } from './deviceClock';

export interface Formats {
  language: Language;
  /** "6 Jan 2027", or by a date-fns pattern. A number is an instant, shown on the device's clock. */
  date: (date: Date | number, pattern?: string) => string;
  /** "18:30" */
  time: (instant: number) => string;
  /** With a decimal comma in Dutch. Without `digits`, as many as the number has. */
  number: (value: number, digits?: number) => string;
  /** "onion, garlic and leek" */
  list: (items: readonly string[]) => string;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function dateShowing(instant: number): Date {
  const moment = momentOn(deviceClock, instant);
  return dateOfDay(dayOf(moment), minuteOfDay(moment));
}

function createFormats(language: Language, locale: Locale, decimalMark: string, and: string): Formats {
  return {
    language,
    date: (date, pattern = 'd MMM yyyy') =>
      format(typeof date === 'number' ? dateShowing(date) : date, pattern, { locale }),
    time: (instant) => clockText(minuteOfDay(momentOn(deviceClock, instant))),
    number: (value, digits) =>
      (digits === undefined ? String(value) : value.toFixed(digits)).replace('.', decimalMark),
    list: (items) => {
      if (items.length < 2) return items.join('');
      // "Onion and garlic" is one item.
      const pause = items.slice(-2).some((item) => item.includes(` ${and} `)) ? ',' : '';
      return `${items.slice(0, -1).join(', ')}${pause} ${and} ${items.at(-1)}`;
    },
  };
}

// date-fns abbreviates Dutch weekdays as "maa"; people write "ma".
const dutch: Locale = {
  ...nl,
  localize: {
    ...nl.localize,
    day: (day, options) =>
      nl.localize.day(day, options?.width === 'abbreviated' ? { ...options, width: 'short' } : options),
  },
};

export const FORMATS: Record<Language, Formats> = {
  en: createFormats('en', enGB, '.', 'and'),
  nl: createFormats('nl', dutch, ',', 'en'),
};
