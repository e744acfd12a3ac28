// A phone has no compiler for JavaScript, so one native search of a long text beats any loop over its names.

interface Name {
  /** Letters and digits only, from each of its words on. */
  starts: readonly string[];
}

/** A fragment that must begin a word. Capitals are rare, so the search skips most of the text. */
export const atWordStart = (fragment: string): string => fragment.charAt(0).toUpperCase() + fragment.slice(1);

const texts = new WeakMap<readonly Name[], string>();

/** All the names, each followed by its place in the list: "RedonionOnion#0;Rice#1;". Made once for a list. */
export function searchTextOf(names: readonly Name[]): string {
  const text =
    texts.get(names) ?? names.map(({ starts }, at) => `${starts.map(atWordStart).join('')}#${at};`).join('');
  texts.set(names, text);
  return text;
}

/** The search stops at each first letter of a fragment, so it starts from a rarer one. */
const COMMON_START = /^[aeinorstl]+(?=.{3})/;

/** At least the names that hold one of the fragments. One of digits can also match a place. */
export function namesHolding<Each extends Name>(
  fragments: readonly string[],
  names: readonly Each[],
): Set<Each> {
  const text = searchTextOf(names);
  const found = new Set<Each>();
  for (const fragment of fragments.map((each) => each.replace(COMMON_START, ''))) {
    for (let at = text.indexOf(fragment); at >= 0; at = text.indexOf(fragment, at)) {
      at = text.indexOf(';', at);
      found.add(names[Number(text.slice(text.lastIndexOf('#', at) + 1, at))]!);
    }
  }
  return found;
}
