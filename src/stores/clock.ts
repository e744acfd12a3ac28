import { momentOn } from '../domain/diary/clocks';
import { MINUTE } from '../domain/diary/days';
import type { Moment } from '../domain/diary/entries';
import { deviceClock } from '../i18n/deviceClock';
import { watchAppState } from '../services/device/appState';

export const momentNow = (): Moment => momentOn(deviceClock, Date.now());

// No event tells of a new time zone, and timers stand still in the background: so look each minute, and on return.
export function watchClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    onChange();
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  tick();
  const stopWatching = watchAppState(onChange);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
