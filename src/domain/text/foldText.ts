const BEYOND_ASCII = /[^ -~]/;

/** The form in which names are compared and searched: no case, accents or extra spaces. */
export function foldText(text: string): string {
  const plain = BEYOND_ASCII.test(text) ? text.normalize('NFKD').replace(/\p{M}/gu, '') : text;
  return plain.toLowerCase().replace(/\s+/g, ' ').trim();
}
