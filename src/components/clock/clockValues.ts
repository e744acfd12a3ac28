import { momentOn, momentShowing } from '../../domain/diary/clocks';
import { DAY, dayOf, MINUTE, minuteOfDay, type Day } from '../../domain/diary/days';
import { deviceClock } from '../../i18n/deviceClock';

export interface ClockPickerProps {
  mode: 'day' | 'minute';
  label: string;
  /** A day, or a minute of the day. */
  value: number;
  /** The value in words, which makes the picker a field. Without it, the picker is a calendar icon. */
  text?: string;
  lastDay?: Day;
  onChange: (value: number) => void;
}

export const CLOCK_ICONS = { day: 'calendar-today', minute: 'schedule' } as const;

/** Any day will do, as long as it is not the epoch: the native side reads a zero as "no value". */
const SOME_MIDNIGHT = 20_000 * DAY;

interface NativePicker {
  options: { mode: 'date' | 'time'; value: Date; maximumDate?: Date; timeZoneName?: string };
  valueOf: (picked: Date) => number;
}

/** The phone's picker works on dates. Times are picked in UTC, where no hour is skipped or doubled. */
export function nativePicker({ mode, value, lastDay }: ClockPickerProps): NativePicker {
  if (mode === 'minute') {
    return {
      options: { mode: 'time', value: new Date(SOME_MIDNIGHT + value * MINUTE), timeZoneName: 'UTC' },
      valueOf: (picked) => minuteOfDay({ at: picked.getTime(), utcOffsetMinutes: 0 }),
    };
  }
  const dateAt = (day: Day, minute: number): Date => new Date(momentShowing(deviceClock, day, minute).at);
  const maximumDate = lastDay === undefined ? undefined : dateAt(lastDay, 24 * 60 - 1);
  return {
    options: { mode: 'date', value: dateAt(value, 12 * 60), maximumDate },
    valueOf: (picked) => dayOf(momentOn(deviceClock, picked.getTime())),
  };
}
