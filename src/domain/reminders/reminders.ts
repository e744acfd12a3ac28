import { z } from 'zod';

export const MAX_REMINDERS = 3;

export const remindersSchema = z.object({
  isOn: z.boolean(),
  /** Minutes of the day, in order, on the clock of wherever the phone is. */
  minutes: z
    .array(
      z
        .int()
        .min(0)
        .lt(24 * 60),
    )
    .min(1)
    .max(MAX_REMINDERS),
});

export type Reminders = z.infer<typeof remindersSchema>;

/** A few hours after each meal, when a reaction to it would show. */
const SUGGESTED_MINUTES = [11 * 60, 16 * 60, 21 * 60];

export const DEFAULT_REMINDERS: Reminders = { isOn: false, minutes: SUGGESTED_MINUTES };

const inOrder = (minutes: readonly number[]): number[] => [...new Set(minutes)].sort((a, b) => a - b);

/** Adds the suggested time that is furthest from those there are. */
export function withTimeAdded(minutes: readonly number[]): number[] {
  if (minutes.length >= MAX_REMINDERS) return [...minutes];
  const room = (suggested: number): number =>
    Math.min(...minutes.map((minute) => Math.abs(minute - suggested)));
  return inOrder([
    ...minutes,
    SUGGESTED_MINUTES.reduce((best, next) => (room(next) > room(best) ? next : best)),
  ]);
}

/** A time that is moved onto another becomes one with it. */
export const withTimeMoved = (minutes: readonly number[], from: number, to: number): number[] =>
  inOrder(minutes.map((minute) => (minute === from ? to : minute)));

/** The last time stays: having none is what turning them off is for. */
export const withTimeRemoved = (minutes: readonly number[], removed: number): number[] =>
  minutes.filter((minute) => minute !== removed || minutes.length === 1);
