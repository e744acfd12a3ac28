import { z } from 'zod';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { idSchema } from '../id';
import { instantSchema } from '../instant';
import { MAX_PRODUCT_NAME_LENGTH } from '../scan/scanLists';
import { MAX_ENTRY_TEXT_LENGTH, MAX_LEVEL, PORTIONS, type DiaryEntry } from './entries';

/** A product's name must fit. */
export const MAX_MEAL_NAME_LENGTH = MAX_PRODUCT_NAME_LENGTH;

export const levelSchema = z.int().min(0).max(MAX_LEVEL);
export const stoolFormSchema = z.int().min(1).max(7);
const isSet = (items: readonly string[]): boolean => items.length < 2 || new Set(items).size === items.length;
const groups = z.array(z.enum(FODMAP_GROUPS)).refine(isSet).readonly();

const entryBase = z.object({
  id: idSchema,
  at: instantSchema,
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  text: z.string().max(MAX_ENTRY_TEXT_LENGTH),
});

/** What the user said a dish holds, offered again when that name is typed. */
export const dishSchema = z.object({
  mealName: z.string().min(1).max(MAX_MEAL_NAME_LENGTH),
  groups: groups.nullable(),
  doubtfulGroups: groups,
  foodIds: z.array(z.string()).readonly(),
});

export type Dish = z.infer<typeof dishSchema>;

export const diaryEntrySchema = z.discriminatedUnion('type', [
  entryBase.extend({
    type: z.literal('meal'),
    ...dishSchema.shape,
    portion: z.enum(PORTIONS),
    scanId: idSchema.nullable(),
  }),
  entryBase.extend({
    type: z.literal('symptom'),
    bloating: levelSchema.nullable(),
    pain: levelSchema.nullable(),
    gas: levelSchema.nullable(),
    urgency: levelSchema.nullable(),
    stoolForm: stoolFormSchema.nullable(),
  }),
  entryBase.extend({ type: z.literal('stress'), stressLevel: levelSchema }),
  entryBase.extend({ type: z.literal('note') }),
]) satisfies z.ZodType<DiaryEntry>;
