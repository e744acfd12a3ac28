import { z } from 'zod';
import { PORTIONS } from '../diary/entries';
import { idSchema } from '../id';
import { daySchema, instantSchema } from '../instant';
import { foodToleranceSchema } from '../scoring/tolerances';

export const DAYS_WITHOUT = 4;
/** A result needs check-ins on this many of the days without. */
export const DAYS_TO_COMPARE = 2;
/** A test that has not ended this many days after its first can only start over or stop. */
export const LONGEST_TEST_DAYS = 42;

/** `symptoms` is a result; `stopped` is for any other reason. */
export const ENDINGS = ['finished', 'symptoms', 'stopped'] as const;

export type Ending = (typeof ENDINGS)[number];

export const MAX_AMOUNT_LENGTH = 30;
/** How much each portion is, in the user's words. The app names no dose. */
const amountsSchema = z.partialRecord(z.enum(PORTIONS), z.string().min(1).max(MAX_AMOUNT_LENGTH)).readonly();

export type Amounts = z.infer<typeof amountsSchema>;

export const amountsOf = (typed: Amounts): Amounts =>
  Object.fromEntries(
    PORTIONS.map((size) => [
      size,
      typed[size]?.trim().replace(/\s+/g, ' ').slice(0, MAX_AMOUNT_LENGTH),
    ]).filter(([, amount]) => amount),
  );

/** What the user chose. A test stores neither its step nor its result: both follow from the diary. */
export const foodTestSchema = z.object({
  id: idSchema,
  foodId: foodToleranceSchema.shape.foodId,
  amounts: amountsSchema,
  startedAt: instantSchema,
  /** Of the place where it started, to notice travel. */
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  /** The first day without the food. */
  firstDay: daySchema,
  /** Days that the user ticked off. A meal that holds the food is a slip all the same. */
  daysKept: z.array(daySchema).readonly(),
  /** The diary's meals that are its portions. One may since have been deleted. */
  portionMealIds: z.array(idSchema).readonly(),
  /** The keys of the interruptions after which the user chose to go on. */
  passedOver: z.array(z.string().max(100)).readonly(),
  /** Null while it has its card in the Diary. */
  ending: z.enum(ENDINGS).nullable(),
});

export type FoodTest = z.infer<typeof foodTestSchema>;

export const PORTIONS_IN_TEST = PORTIONS.length;
