/** A web address on any domain. What follows the number comes in pairs, such as `/10/` and a batch. */
const DIGITAL_LINK = /^https?:\/\/[^?#\s]+?\/01\/(\d{13,14})(?:\/\d{2,4}\/[^/?#]+)*\/?(?:[?#]|$)/i;
/** As it is printed under the code. */
const IN_BRACKETS = /^(?:\(\d{2,4}\)[^(]+)*\(01\) ?(\d{14})(?!\d)/;
/** Decoders start GS1 data with the name of the symbol, a separator, or nothing. */
const START = /^(?:\][A-Za-z]\d)?[\x1d\xe8]?/;
/** One field. Dates, the variant and measures have a fixed length, and any other runs to a separator. */
const FIELD = /01(\d{14})\x1d?|(?:1[1-9]\d{6}|20\d\d|3[1-6]\d{8})\x1d?|\d\d[^\x1d]*\x1d?/gy;

/** The product number in a GS1 Digital Link or in the fields of a GS1 DataMatrix. Null for any other text. */
export function productNumberIn(data: string): string | null {
  const text = data.trim().replace(START, '');
  const found =
    DIGITAL_LINK.exec(text) ??
    IN_BRACKETS.exec(text) ??
    [...text.matchAll(FIELD)].find(([, number]) => number);
  return found?.[1] ?? null;
}
