import type { Clock } from '../domain/diary/clocks';

/** Browsers and Node follow a change of time zone. Clocks of long ago were off by part of a minute. */
// eslint-disable-next-line no-restricted-properties
export const deviceClock: Clock = (at) => 0 - Math.round(new Date(at).getTimezoneOffset());
