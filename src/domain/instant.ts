import { z } from 'zod';

/** Milliseconds since the epoch in the app, ISO 8601 in a file. */
export const instantSchema = z.codec(z.iso.datetime({ offset: true }), z.int(), {
  decode: (text) => Date.parse(text),
  encode: (milliseconds) => new Date(milliseconds).toISOString(),
});
