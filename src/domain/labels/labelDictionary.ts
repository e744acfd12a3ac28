import { once } from '../cached';
import { Dictionary } from '../words/dictionary';
import { tellsOfTrigger } from '../words/readWord';
import { foodTerms, wordTerms } from '../words/sharedTerms';
import { termsOfLists } from '../words/term';
import { FOREIGN_WORDS } from './sections/foreignWords';
import { STATEMENT_CUES } from './sections/statementCues';

/** The words that only a label has. */
export const LABEL_LISTS = [...STATEMENT_CUES, ...FOREIGN_WORDS];

/** Where a word list and the catalogue share a name, the list wins: "juice" is a form, and "gum" an additive. */
export const labelDictionary = once(
  () =>
    new Dictionary([foodTerms(), termsOfLists(LABEL_LISTS), wordTerms()], {
      isTelling: tellsOfTrigger,
      needsCloseSlip: ({ id }) => id === 'dish',
    }),
);
