import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { DAY } from '../src/domain/diary/days';
import {
  type DiaryEntry,
  forEverySymptom,
  levelSchema,
  type Moment,
  PORTIONS,
  stoolFormSchema,
  symptomTagsSchema,
  tagsSchema,
} from '../src/domain/diary/entries';
import { FODMAP_GROUPS } from '../src/domain/fodmapGroups';
import { SUSPECT_CONTENTS, groupOf } from '../src/domain/foods/contents';
import { foodTestResult } from '../src/domain/foodTests/result';
import { readMealName } from '../src/domain/meals/readMealName';
import { findPatterns } from '../src/domain/patterns/findPatterns';
import { answerRows } from './answerRows';

/** Databases and spreadsheets write a space for the "T". */
const at = z
  .string()
  .transform((time) => time.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true, local: true }));

const entrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('meal'),
    at,
    mealName: z.string().nullish(),
    portion: z.enum(PORTIONS).nullish(),
    groups: z.array(z.enum(FODMAP_GROUPS)).nullish(),
    isTest: z.boolean().nullish(),
  }),
  z.object({
    type: z.literal('symptom'),
    at,
    ...forEverySymptom(() => levelSchema.nullable().default(null)),
    symptomTags: symptomTagsSchema.default([]),
    stoolForm: stoolFormSchema.nullable().default(null),
  }),
  z.object({ type: z.literal('stress'), at, stressLevel: levelSchema }),
  z.object({
    type: z.literal('note'),
    at,
    tags: tagsSchema.default([]),
    remedy: z.string().nullable().default(null),
  }),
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
    cooksWithOnion: z.boolean().nullish(),
    entries: z.array(entrySchema),
    test: z.object({ key: z.enum(SUSPECT_CONTENTS), from: z.iso.date() }).nullish(),
  })
  .transform(({ id, timeZone, cooksWithOnion, entries, test }) => ({
    id,
    cooksWithOnion: cooksWithOnion ?? undefined,
    test,
    entries: entries.map((entry) => ({ ...entry, ...momentIn(timeZone, entry.at) })),
  }));

// The lexicon is indexed on first use, which is start-up and no part of a row's time.
readMealName('water');

answerRows(rowSchema, ({ id, cooksWithOnion, entries, test }) => {
  const diary = entries.map((entry, index): DiaryEntry => {
    const base = { id: String(index), text: '' };
    if (entry.type !== 'meal') return { ...base, ...entry };
    return {
      ...base,
      ...entry,
      mealId: String(entry.at),
      mealName: entry.mealName ?? '',
      portion: entry.portion ?? 'normal',
      isHomemade: null,
      cooksWithOnion,
      answers: {},
      scanId: entry.groups ? 'scan' : null,
      groups: entry.groups ?? null,
      doubtfulGroups: [],
      foodIds: [],
    };
  });
  const { enoughData, patterns, suspects } = findPatterns(diary);
  const result =
    test &&
    foodTestResult(diary, {
      tested: { kind: 'content', key: test.key },
      firstDay: Date.parse(test.from) / DAY,
      portionIds: entries.flatMap((entry, index) =>
        entry.type === 'meal' && entry.isTest ? String(index) : [],
      ),
      stoppedEarly: false,
    });
  return {
    id,
    enoughData,
    patterns: patterns.map(
      ({ kind, key, exposures, meanAfter, baseline, lift, possibleLink, standsOut }) => ({
        kind: kind !== 'content' ? kind : groupOf(key) ? 'food' : 'other',
        key,
        exposures,
        meanAfter,
        baseline,
        lift,
        possibleLink,
        standsOut,
      }),
    ),
    suspects: suspects.map(({ key }) => key),
    test: result ? { result: result.result } : undefined,
  };
});
