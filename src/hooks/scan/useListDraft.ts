import { useState } from 'react';
import { saveEnteredList } from '../../actions/scan/enterList';
import { cutLabel } from '../../domain/labels/cutLabel';
import { MAX_LABEL_LENGTH } from '../../domain/labels/labelReading';
import type { Scan } from '../../domain/scan/scan';
import { teaches } from '../../domain/scan/teaching';
import { useTaughtProduct } from './storedScans';

/** Corrections don't bring a lost ending back. Only replacing most of the text makes it a whole list again. */
const STAYS_CUT_FROM = MAX_LABEL_LENGTH / 2;

interface ListDraft {
  text: string;
  wasCut: boolean;
  productName: string;
  isUnsaved: boolean;
  /** Whether saving makes this the list of the scan's barcode. */
  isRemembered: boolean;
  setText: (text: string) => void;
  setProductName: (name: string) => void;
  /** Gives the id of the scan, or null when the text is no list and would replace one. */
  save: () => Promise<string | null>;
}

/** An ingredient list being edited. It starts from recognised text, or else from the scan's own. */
export function useListDraft(scan: Scan | undefined, recognised: string | undefined): ListDraft {
  // A lookup may complete the scan while the user types, which must change nothing here.
  const [stored] = useState({
    text: scan?.ingredientsText ?? '',
    wasCut: scan?.textWasCut ?? false,
    productName: scan?.productName ?? '',
  });
  const [list, setList] = useState(() =>
    recognised === undefined ? { text: stored.text, wasCut: stored.wasCut } : cutLabel(recognised),
  );
  const [productName, setProductName] = useState(stored.productName);

  const setText = (entered: string): void => {
    const { text, wasCut } = cutLabel(entered);
    setList((before) => ({ text, wasCut: wasCut || (before.wasCut && text.length >= STAYS_CUT_FROM) }));
  };

  const source = recognised !== undefined || scan?.source === 'ocr' ? 'ocr' : 'manual';
  const entered = { ingredientsText: list.text, textWasCut: list.wasCut, productName, source } as const;
  const taught = useTaughtProduct(scan?.barcode ?? null).data ?? null;
  return {
    ...list,
    productName,
    isUnsaved: list.text !== stored.text || productName !== stored.productName,
    isRemembered: scan !== undefined && (list.text === '' || teaches(scan, entered, taught)),
    setText,
    setProductName,
    save: () => saveEnteredList({ ...list, productName, source, scan }),
  };
}
