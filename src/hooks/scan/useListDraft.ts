import { useMemo, useState } from 'react';
import { saveEnteredList, type Saved } from '../../actions/scan/enterList';
import { joinPhotos } from '../../domain/camera/joinPhotos';
import { cutLabel, MAX_LABEL_LENGTH } from '../../domain/labels/labelReading';
import { missesASide } from '../../domain/scan/checkList';
import type { PhotoText } from '../../domain/scan/photoText';
import type { Scan } from '../../domain/scan/scan';
import { readingOf, type IngredientList, type ListReading } from '../../domain/scan/scanLists';
import { teaches, type Reason } from '../../domain/scan/teaching';
import { useTaughtProduct } from './storedScans';

/** Corrections don't bring a lost ending back. Only replacing most of the text makes it a whole list again. */
const STAYS_CUT_FROM = MAX_LABEL_LENGTH / 2;

/** The text read from a photo. The rest of a list is joined to the text that is there. */
export interface ListPhoto extends PhotoText {
  isRest?: boolean;
}

export interface ListDraft {
  reading: ListReading;
  productName: string;
  isUnsaved: boolean;
  /** Whether the user has changed the text since the last photo. */
  isCorrected: boolean;
  /** Whether the user is asked if the photo shows the whole list: until they answer, and while they can take it back. */
  asksIfWhole: boolean;
  isWhole: boolean;
  /** Whether a photo of the rest is what the text needs most. */
  mayGoOn: boolean;
  /** Whether saving makes this the list of the scan's barcode. */
  isRemembered: boolean;
  setText: (text: string) => void;
  setWhole: (isWhole: boolean) => void;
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
  const [shown, setShown] = useState({ photoShows: edited?.photoShows ?? null, isAnswered: false });
  const [productName, setProductName] = useState(stored.productName);

  const [taken, setTaken] = useState<ListPhoto>();
  if (photo && photo !== taken) {
    setTaken(photo);
    const { text, wasCut } = cutLabel(photo.isRest ? joinPhotos(list.text, photo.text) : photo.text);
    setList(
      photo.isRest ? { ...list, text, wasCut: wasCut || list.wasCut } : { text, wasCut, isCorrected: false },
    );
    // Something may lie between two photos.
    setShown({ photoShows: photo.runsToEdge || photo.isRest ? 'part' : null, isAnswered: false });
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
  const { photoShows, isAnswered } = shown;
  const source = photo || scan?.source === 'ocr' ? 'ocr' : 'manual';
  const entered = useMemo<IngredientList>(
    () => ({ ingredientsText: text, textWasCut: wasCut, photoShows, productName, source }),
    [text, wasCut, photoShows, productName, source],
  );
  const reading = useMemo(() => readingOf(entered), [entered]);
  const asksIfWhole = reading.isUnconfirmed || (isAnswered && reading.isList);
  const taught = useTaughtProduct(scan?.barcode ?? null).data ?? null;
  return {
    reading,
    productName,
    isUnsaved:
      text !== stored.text ||
      productName !== stored.productName ||
      photoShows !== (edited?.photoShows ?? null),
    isCorrected,
    asksIfWhole,
    mayGoOn: asksIfWhole || reading.looksCut || missesASide(reading),
    isWhole: photoShows === 'whole',
    isRemembered: scan !== undefined && (text === '' || teaches(scan, entered, taught)),
    setText,
    setWhole: (isWhole) => setShown({ photoShows: isWhole ? 'whole' : 'part', isAnswered: true }),
    setProductName,
    save: (reason) =>
      saveEnteredList({ text, wasCut, photoShows, productName, source, scan: edited, reason }),
  };
}
