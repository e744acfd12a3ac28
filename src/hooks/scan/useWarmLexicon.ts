import { useEffect } from 'react';
import { readLabel } from '../../domain/labels/readLabel';

/** After the screen is drawn, while the camera is still starting. */
const WARM_AFTER_MS = 50;
/** Passes through the label reader's slower paths: sub-lists, compounds, misspellings and advice. */
const EXERCISE =
  'Ingrediënten: tarwebloem 40%, uienpoeder, knofl0ok, zonnebleomolle, kaas (melk), E330. Kan noten bevatten.';

/** The lexicon is indexed on first use. This keeps that wait away from both start-up and the first verdict. */
export function useWarmLexicon(): void {
  useEffect(() => {
    const timer = setTimeout(() => readLabel(EXERCISE), WARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
