import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { type DiaryEntry, type Moment, PORTIONS, tagsSchema } from '../src/domain/diary/entries';
import { FODMAP_GROUPS } from '../src/domain/fodmapGroups';
import { readMealName } from '../src/domain/meals/readMealName';
import { findPatterns } from '../src/domain/patterns/findPatterns';
import { answerRows } from './answerRows';

const at = z.iso.datetime({ offset: true, local: true });
const level = z.int().min(0).max(10);
const symptom = level.nullable().default(null);

const entrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('meal'),
    at,
    mealName: z.string().nullish(),
    portion: z.enum(PORTIONS).nullish(),
    groups: z.array(z.enum(FODMAP_GROUPS)).nullish(),
  }),
  z.object({
    type: z.literal('symptom'),
    at,
    bloating: symptom,
    pain: symptom,
    gas: symptom,
    urgency: symptom,
  }),
  z.object({ type: z.literal('stress'), at, stressLevel: level }),
  z.object({ type: z.literal('note'), at, tags: tagsSchema.default([]) }),
]);

/** A time that carries an offset from UTC was logged on that clock; any other, on the diary's. */
function momentIn(timeZone: string, written: string): Moment {
  const [ending, ownOffset] = /(?:Z|[+-]00:00|([+-]\d\d:\d\d))$/.exec(written) ?? [];
  const date = ending ? new Date(written) : parseISO(written, { in: tz(timeZone) });
  return { at: date.getTime(), utcOffsetMinutes: tzOffset(ownOffset ?? timeZone, date) };
}

const rowSchema = z
  .object({
    id: z.union([z.string(), z.number()]).optional(),
    timeZone: z
      .string()
      .refine((name) => !Number.isNaN(tzOffset(name, new Date(0))), 'Unknown time zone')
      .default('UTC'),
    entries: z.array(entrySchema),
  })
  .transform(({ id, timeZone, entries }) => ({
    id,
    entries: entries.map((entry) => ({ ...entry, ...momentIn(timeZone, entry.at) })),
  }));

// The lexicon is indexed on first use, which is start-up and no part of a row's time.
readMealName('water');

answerRows(rowSchema, ({ id, entries }) => {
  const diary = entries.map((entry, index): DiaryEntry => {
    const base = { id: String(index), text: '' };
    if (entry.type === 'symptom') return { ...base, ...entry, stoolForm: null };
    if (entry.type !== 'meal') return { ...base, ...entry };
    return {
      ...base,
      ...entry,
      mealId: String(entry.at),
      mealName: entry.mealName ?? '',
      portion: entry.portion ?? 'normal',
      answers: {},
      scanId: entry.groups ? 'scan' : null,
      groups: entry.groups ?? null,
      doubtfulGroups: [],
      foodIds: [],
    };
  });
  const { enoughData, patterns } = findPatterns(diary);
  return {
    id,
    enoughData,
    patterns: patterns.map(
      ({ kind, key, exposures, meanAfter, baseline, lift, possibleLink, standsOut }) => ({
        kind,
        key,
        exposures,
        meanAfter,
        baseline,
        lift,
        possibleLink,
        standsOut,
      }),
    ),
  };
});
