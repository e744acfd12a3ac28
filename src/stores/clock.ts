import { MINUTE, momentOf } from '../domain/diary/days';
import type { Moment } from '../domain/diary/entries';
import { watchAppState } from '../services/device/appState';

export const momentNow = (): Moment => momentOf(new Date());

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
