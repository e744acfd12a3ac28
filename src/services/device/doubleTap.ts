import type { NativeTouchEvent } from 'react-native';

const WITHIN_MS = 450;
const WITHIN_POINTS = 24;

let first: NativeTouchEvent | null = null;

/** Goes by the touch's own time, since a busy app hears of the second tap late. Call it once for each press. */
export function completesDoubleTap(nativeEvent: object): boolean {
  const tap = nativeEvent as NativeTouchEvent;
  const completes =
    first !== null &&
    tap.timestamp - first.timestamp < WITHIN_MS &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < WITHIN_POINTS;
  first = completes ? null : tap;
  return completes;
}
