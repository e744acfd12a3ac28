import { z } from 'zod';
import { DAY } from './diary/days';

/** What ISO 8601 can write: the years 0 to 9999. An offset in a file could lead just outside them. */
const milliseconds = z.int().min(-62_167_219_200_000).max(253_402_300_799_999);

/** Milliseconds since the epoch in the app, ISO 8601 in a file. */
export const instantSchema = z.codec(z.iso.datetime({ offset: true }), milliseconds, {
  decode: (text) => Date.parse(text),
  encode: (instant) => new Date(instant).toISOString(),
});

/** A `Day` in the app, a date in a file. */
export const daySchema = z.codec(z.iso.date(), z.int(), {
  decode: (text) => Date.parse(text) / DAY,
  encode: (day) => new Date(day * DAY).toISOString().slice(0, 10),
});
