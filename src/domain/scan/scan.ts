import { z } from 'zod';
import { aiResultSchema } from '../api/schemas';
import { idSchema } from '../id';
import { instantSchema } from '../instant';
import { MAX_LABEL_LENGTH } from '../labels/labelReading';
import { MAX_SERVINGS } from '../recipes/recipe';
import { MAX_PRODUCT_NAME_LENGTH } from './scanLists';

/** A barcode padded to 14 digits, so that every spelling of one product agrees. */
const barcodeKeySchema = z.string().regex(/^\d{14}$/);

const ingredientListSchema = z.object({
  productName: z.string().max(MAX_PRODUCT_NAME_LENGTH).nullable(),
  ingredientsText: z.string().max(MAX_LABEL_LENGTH),
  textWasCut: z.boolean(),
  /** `part` when the list ran to a photo's edge or took two, and `whole` once the user has said that it is. */
  photoShows: z.enum(['part', 'whole']).nullable(),
});

/** Holds no score or verdict: those follow from the text and today's tolerances, so they are never stale. */
export const scanSchema = ingredientListSchema
  .extend({
    id: idSchema,
    createdAt: instantSchema,
    /** Where its list came from: `barcode` is the lookup. A taught list keeps the way it was entered. */
    source: z.enum(['barcode', 'ocr', 'manual']),
    status: z.enum(['ready', 'pending', 'notFound']),
    barcode: barcodeKeySchema.nullable(),
    aiResult: aiResultSchema.nullable(),
    /** How many a recipe serves, once the user has said. It overrules what the text says. */
    servings: z.int().min(1).max(MAX_SERVINGS).nullable(),
  })
  .refine(({ status, barcode }) => status === 'ready' || barcode !== null, { path: ['barcode'] });

export type Scan = z.infer<typeof scanSchema>;

/** The list that the user entered for a barcode. It outlives the scans of that product. */
export const taughtProductSchema = ingredientListSchema.extend({
  barcode: barcodeKeySchema,
  source: z.enum(['ocr', 'manual']),
  confirmedAt: instantSchema,
});

export type TaughtProduct = z.infer<typeof taughtProductSchema>;

/** A star belongs to a product, and outlives its scans. See `productKeyOf`. */
export const starSchema = z.object({ productKey: z.string().regex(/^(\d{14}|[\da-f]{16})$/) });
