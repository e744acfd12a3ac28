import { z } from 'zod';
import { daySchema } from '../instant';
import { dayOf, type Day } from './days';
import type { DiaryEntry } from './entries';

const kitchenAnswerSchema = z.object({
  cooksWithOnion: z.boolean(),
  /** Null is for the whole diary. */
  since: daySchema.nullable(),
});

/** Whether the user cooks with onion and garlic, oldest answer first. Each holds until the next one begins. */
export const kitchenSchema = z.array(kitchenAnswerSchema).readonly();

export type KitchenAnswer = z.infer<typeof kitchenAnswerSchema>;
export type Kitchen = z.infer<typeof kitchenSchema>;

const startOf = ({ since }: KitchenAnswer): number => since ?? -Infinity;

/** Undefined for a day that no answer covers. */
export const cooksWithOnionOn = (kitchen: Kitchen | null, day: Day): boolean | undefined =>
  kitchen?.findLast((answer) => startOf(answer) <= day)?.cooksWithOnion;

/** The last answer with another day corrects that day. A different one leaves the days before it as they were. */
export function withKitchenAnswer(kitchen: Kitchen, answer: KitchenAnswer): Kitchen {
  const others = kitchen.at(-1)?.cooksWithOnion === answer.cooksWithOnion ? kitchen.slice(0, -1) : kitchen;
  return [...others.filter((earlier) => startOf(earlier) < startOf(answer)), answer];
}

/** Gives each meal the answer for its day. */
export function inKitchen<Entry extends DiaryEntry>(
  entries: readonly Entry[],
  kitchen: Kitchen | null,
): Entry[] {
  return entries.map((entry) => {
    const cooksWithOnion = entry.type === 'meal' ? cooksWithOnionOn(kitchen, dayOf(entry)) : undefined;
    return cooksWithOnion === undefined ? entry : { ...entry, cooksWithOnion };
  });
}
