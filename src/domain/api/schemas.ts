import { z } from 'zod';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { MAX_LABEL_LENGTH } from '../labels/labelReading';
import { VERDICTS } from '../scoring/assessment';

export const REQUEST_TIMEOUT_MS = 10_000;
export const DAILY_ANALYSES = 20;
export const TRIAL_DAYS = 7;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_SUMMARY_LENGTH = 600;
export const MAX_TOKEN_LENGTH = 120;

/** A pasted address can hold marks that don't show, and a keyboard may curl its apostrophe. */
const asMeant = (email: string): string =>
  email
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/’/g, "'");

export const credentialsSchema = z.strictObject({
  email: z.string().overwrite(asMeant).trim().toLowerCase().pipe(z.email().max(254)),
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string().min(1), userId: z.string(), email: z.string() });

export type Session = z.infer<typeof sessionSchema>;

export const entitlementSchema = z.strictObject({
  premium: z.boolean(),
  /** Milliseconds since the epoch. Null when no trial was started, or once it gave way to a purchase. */
  trialEndsAt: z.int().nonnegative().nullable(),
  source: z.string().regex(/^[\w-]{1,40}$/),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Strict, so that nothing but the ingredient text can travel with it. */
export const analysisRequestSchema = z.strictObject({
  ingredientsText: z.string().trim().min(1).max(MAX_LABEL_LENGTH),
});

export const aiAnalysisSchema = z.object({
  verdict: z.enum(VERDICTS),
  summary: z.string().min(1).max(MAX_SUMMARY_LENGTH),
  perIngredient: z
    .array(
      z.object({
        token: z.string().min(1).max(MAX_TOKEN_LENGTH),
        group: z.enum(FODMAP_GROUPS).optional(),
        note: z.string().max(200),
      }),
    )
    .max(40),
});

export type AiAnalysis = z.infer<typeof aiAnalysisSchema>;

/** An analysis as it is kept with a scan. `createdAt` is in milliseconds since the epoch. */
export const aiResultSchema = aiAnalysisSchema.extend({ createdAt: z.int().nonnegative() });

export type AiResult = z.infer<typeof aiResultSchema>;

/** Every refusal of the server, with its HTTP status. The body is `{ error, message }`. */
export const REFUSAL_STATUS = {
  invalidInput: 400,
  signInNeeded: 401,
  wrongCredentials: 401,
  notPremium: 403,
  notFound: 404,
  emailTaken: 409,
  bodyTooLarge: 413,
  tooManyAttempts: 429,
  dailyLimit: 429,
  serverError: 500,
  modelFailed: 502,
  noModel: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;
