import { z } from 'zod';
import { entitlementSchema, sessionSchema } from './api/schemas';
import { tagsSchema } from './diary/entries';
import { kitchenSchema } from './diary/kitchen';
import { instantSchema } from './instant';
import { LANGUAGES } from './language';
import { remindersSchema } from './reminders/reminders';

/** The settings that an export carries. Premium and the sign-in are not among them: a file grants neither. */
export const exportedSettingsSchema = z.object({
  /** Null follows the phone. */
  language: z.enum(LANGUAGES).nullable(),
  summaryOmitsNotes: z.boolean().nullable(),
  hiddenTags: tagsSchema.nullable(),
  kitchen: kitchenSchema.nullable(),
});

/** Every key of the settings table. One that was never set reads as null. */
export const settingsSchema = exportedSettingsSchema.extend({
  disclaimerAcceptedAt: instantSchema.nullable(),
  onboardedAt: instantSchema.nullable(),
  lastExportAt: instantSchema.nullable(),
  aiAgreedAt: instantSchema.nullable(),
  warnedAboutTests: z.boolean().nullable(),
  followUpDismissedDay: z.int().nullable(),
  reviewDismissedDay: z.int().nullable(),
  /** Dishes of which the user doesn't know whether they hold onion, so that Insights stops asking. */
  passedDishes: z.array(z.string()).nullable(),
  /** How many dishes contradicted the kitchen when its question was last answered or waved away. */
  kitchenDoubtsSeen: z.int().nullable(),
  /** Not exported: they rest on a permission that each phone gives for itself. */
  reminders: remindersSchema.nullable(),
  account: sessionSchema.omit({ token: true }).nullable(),
  /** Accounts that were used here and may still exist, so that "Delete all data" can name them. */
  signedOutEmails: z.array(z.string()).nullable(),
  lastEntitlement: z.object({ entitlement: entitlementSchema, checkedAt: instantSchema }).nullable(),
  localBilling: z
    .object({
      trialEndsAt: instantSchema.nullable(),
      /** Once the trial was seen to be over, putting the clock back doesn't revive it. */
      trialIsOver: z.boolean(),
      subscribed: z.boolean(),
      fault: z.enum(['refuses', 'unreachable']).nullable(),
    })
    .nullable(),
});

export type ExportedSettings = z.infer<typeof exportedSettingsSchema>;
export type StoredSettings = z.infer<typeof settingsSchema>;
export type Setting<Key extends keyof StoredSettings> = NonNullable<StoredSettings[Key]>;

/** Takes the exported settings out of all settings, or out of a backup. `fallback` gives those that are not set. */
export function exportedSettingsOf(
  source: Partial<ExportedSettings>,
  fallback: Partial<ExportedSettings> = {},
): ExportedSettings {
  const keys = exportedSettingsSchema.keyof().options;
  return Object.fromEntries(
    keys.map((key) => [key, source[key] ?? fallback[key] ?? null]),
  ) as ExportedSettings;
}
