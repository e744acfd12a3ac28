import { useEffect, useState } from 'react';
import { contextOf } from '../../actions/diary/dayContext';
import { movedTo, readingsOf } from '../../domain/diary/clocks';
import { dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import type { Moment } from '../../domain/diary/entries';
import { dateMeant, dayMeantBy, dayPicked, nightsToAsk } from '../../domain/diary/nights';
import { deviceClock } from '../../i18n/deviceClock';
import { useEntriesAround } from './useEntriesAround';

export interface MomentField {
  moment: Moment;
  /** The moment that the form opened with. Picking it again restores it exactly. */
  opening: Moment;
  isStored: boolean;
  onChange: (moment: Moment) => void;
}

interface MomentChoice {
  setDay: (day: Day) => void;
  setMinute: (minute: number) => void;
  /** The dates that a time in the small hours may be meant on. Empty when there is nothing to ask. */
  nights: Day[];
  setNight: (date: Day) => void;
  /** The chosen time on each clock that it may be meant on. */
  readings: Moment[];
  switchTo: (reading: Moment) => void;
}

/** A time follows the clock of the entries around it, until the user chooses a clock. */
export function useMomentChoice({ moment, opening, isStored, onChange }: MomentField): MomentChoice {
  const [isSwitched, setIsSwitched] = useState(false);
  const [shownDay, shownMinute] = [dayOf(moment), minuteOfDay(moment)];
  const entries = useEntriesAround(shownDay) ?? [];
  const around = { ...contextOf(entries), entries: [opening, ...entries] };
  const today = dayOf(around.now);
  const [meant, setMeant] = useState(() => dayMeantBy(opening, isStored, around.now));

  const likeliest = (day: Day, minute: number): Moment => {
    if (isSwitched) return movedTo(moment, deviceClock, day, minute);
    const own = movedTo(opening, deviceClock, day, minute);
    const [nearest = own] = isStored && day === dayOf(opening) ? [] : readingsOf(around, day, minute);
    return nearest.utcOffsetMinutes === own.utcOffsetMinutes ? own : nearest;
  };

  // The entries around another day arrive after it was picked.
  const settled = likeliest(shownDay, shownMinute);
  useEffect(() => {
    if (settled.utcOffsetMinutes !== moment.utcOffsetMinutes) onChange(settled);
  });

  return {
    setDay: (day) => {
      setMeant(dayPicked(day, shownMinute));
      onChange(likeliest(day, shownMinute));
    },
    setMinute: (minute) => onChange(likeliest(dateMeant(meant, minute, today), minute)),
    nights: nightsToAsk(meant, shownMinute, today),
    setNight: (date) => {
      setMeant({ ...meant, nightAfter: date > meant.day });
      onChange(likeliest(date, shownMinute));
    },
    readings: readingsOf({ ...around, entries: [moment, ...around.entries] }, shownDay, shownMinute),
    switchTo: (reading) => {
      setIsSwitched(true);
      onChange(reading);
    },
  };
}
