import { z } from 'zod';

/** The app makes UUIDs. Any plain word will do in a file. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
