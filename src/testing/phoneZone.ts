const { DateTimeFormat } = Intl;
const HOME = new DateTimeFormat().resolvedOptions().timeZone;
let zone = HOME;

export const phoneZone = () => zone;

/** Changes the time zone as on a phone: a new `Intl` format notices, and `Date` doesn't. No zone is home. */
export function flyTo(timeZone = HOME) {
  zone = timeZone;
  Intl.DateTimeFormat = function (locale?: string, options?: Intl.DateTimeFormatOptions) {
    return new DateTimeFormat(locale, { timeZone, ...options });
  } as typeof DateTimeFormat;
}
