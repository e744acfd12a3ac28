import { MAX_LABEL_LENGTH } from './labelReading';

/** The part of a text that is read and stored. It never ends in half a character. */
export function cutLabel(text: string): { text: string; wasCut: boolean } {
  if (text.length <= MAX_LABEL_LENGTH) return { text, wasCut: false };
  return {
    text: text.slice(0, MAX_LABEL_LENGTH).replace(/[\ud800-\udbff]$/, ''),
    wasCut: text.slice(MAX_LABEL_LENGTH).trim() !== '',
  };
}
