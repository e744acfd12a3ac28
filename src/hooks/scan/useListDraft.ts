import { useMemo, useState } from 'react';
import { saveEnteredList, type Saved } from '../../actions/scan/enterList';
import { joinPhotos } from '../../domain/camera/joinPhotos';
import { cutLabel, MAX_LABEL_LENGTH, type LabelReading } from '../../domain/labels/labelReading';
import { readLabel } from '../../domain/labels/readLabel';
import type { PhotoText } from '../../domain/scan/photoText';
import type { Scan } from '../../domain/scan/scan';
import { teaches, type Reason } from '../../domain/scan/teaching';
import { useTaughtProduct } from './storedScans';

/** Corrections don't bring a lost ending back. Only replacing most of the text makes it a whole list again. */
const STAYS_CUT_FROM = MAX_LABEL_LENGTH / 2;

/** The text read from a photo. The rest of a list is joined to the text that is there. */
export interface ListPhoto extends PhotoText {
  isRest?: boolean;
}

export interface ListDraft {
  reading: LabelReading;
  productName: string;
  isUnsaved: boolean;
  /** Whether the user has changed the text since the last photo. */
  isCorrected: boolean;
  /** Whether saving makes this the list of the scan's barcode. */
  isRemembered: boolean;
  setText: (text: string) => void;
  setProductName: (name: string) => void;
  save: (reason?: Reason) => Promise<Saved>;
}

/** An ingredient list being edited. It starts from the scan's own, and takes each new photo as it arrives. */
export function useListDraft(scan: Scan | undefined, photo: ListPhoto | undefined): ListDraft {
  // A lookup may complete the scan while the user types, which must change nothing here.
  const [edited] = useState(scan);
  const stored = { text: edited?.ingredientsText ?? '', productName: edited?.productName ?? '' };
  const [list, setList] = useState({
    text: stored.text,
    wasCut: edited?.textWasCut ?? false,
    isCorrected: false,
  });
  const [productName, setProductName] = useState(stored.productName);

  const [taken, setTaken] = useState<ListPhoto>();
  if (photo && photo !== taken) {
    setTaken(photo);
    const { text, wasCut } = cutLabel(photo.isRest ? joinPhotos(list.text, photo.text) : photo.text);
    setList(
      photo.isRest ? { ...list, text, wasCut: wasCut || list.wasCut } : { text, wasCut, isCorrected: false },
    );
  }

  const setText = (entered: string): void => {
    const { text, wasCut } = cutLabel(entered);
    setList((before) => ({
      text,
      wasCut: wasCut || (before.wasCut && text.length >= STAYS_CUT_FROM),
      isCorrected: true,
    }));
  };

  const { text, wasCut, isCorrected } = list;
  const reading = useMemo(() => readLabel(text, { wasCut, productName }), [text, wasCut, productName]);
  const source = photo || scan?.source === 'ocr' ? 'ocr' : 'manual';
  const entered = { ingredientsText: text, textWasCut: wasCut, productName, source } as const;
  const taught = useTaughtProduct(scan?.barcode ?? null).data ?? null;
  return {
    reading,
    productName,
    isUnsaved: text !== stored.text || productName !== stored.productName,
    isCorrected,
    isRemembered: scan !== undefined && (text === '' || teaches(scan, entered, taught)),
    setText,
    setProductName,
    save: (reason) => saveEnteredList({ text, wasCut, productName, source, scan: edited, reason }),
  };
}
