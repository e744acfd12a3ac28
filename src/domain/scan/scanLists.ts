import { millisecondsInDay } from 'date-fns/constants';
import { cutLabel } from '../labels/labelReading';
import { readList, type AnyReading } from '../recipes/readList';
import { missesASide } from './checkList';
import type { LookupAnswer } from './productLookup';
import type { Scan, TaughtProduct } from './scan';

export const MAX_PRODUCT_NAME_LENGTH = 200;

const RECHECK_AFTER_DAYS = 180;

export type IngredientList = Pick<
  Scan,
  'productName' | 'ingredientsText' | 'textWasCut' | 'photoShows' | 'source'
>;

/** A stored scan, and what takes its place. */
export interface ScanChange {
  before: Scan;
  after: Scan;
}

export interface ListReading extends AnyReading {
  /** Whether it comes from a photo that may show only a part, and counts as one until the user says otherwise. */
  isUnconfirmed: boolean;
}

/** The name counts too: it can say that the product is soy sauce or tofu. */
export function readingOf({
  ingredientsText,
  textWasCut,
  productName,
  photoShows,
  source,
  servings,
}: IngredientList & Partial<Pick<Scan, 'servings'>>): ListReading {
  const reading = readList(ingredientsText, {
    servings,
    wasCut: textWasCut,
    productName,
    isScanned: source !== 'manual',
  });
  // Every printed list has a heading, so a photo without it has missed the top.
  const isUnconfirmed =
    source === 'ocr' &&
    reading.isList &&
    photoShows !== 'whole' &&
    (photoShows === 'part' || reading.headingAt === null || missesASide(reading));
  return { ...reading, looksCut: reading.looksCut || isUnconfirmed, isUnconfirmed };
}

/** A name as it is stored: null when there is none. */
export const productNameOf = (given: string): string | null =>
  given.trim().slice(0, MAX_PRODUCT_NAME_LENGTH) || null;

/** A scan that has no list yet. */
export function openScan(id: string, createdAt: number, barcode: string | null): Scan {
  return {
    id,
    createdAt,
    barcode,
    source: 'barcode',
    status: 'notFound',
    productName: null,
    ingredientsText: '',
    textWasCut: false,
    photoShows: null,
    aiResult: null,
    servings: null,
  };
}

/** What a reading of this barcode is stored in: its scan that has no list yet, or else a new one. */
export function scanForReading(id: string, now: number, barcode: string, earlier: readonly Scan[]): Scan {
  const open = earlier.filter(({ status }) => status !== 'ready');
  const reused = open.find(({ status }) => status === 'pending') ?? open[0];
  // A product from the lookup may have been renamed.
  const productName =
    earlier.find(({ source, status }) => source === 'barcode' && status === 'ready')?.productName ?? null;
  return { ...(reused ?? { ...openScan(id, now, barcode), productName }), createdAt: now };
}

/** An AI result is about one text, so it goes when the text changes. */
export function withList(
  scan: Scan,
  { productName, ingredientsText, textWasCut, photoShows, source }: IngredientList,
): Scan {
  const aiResult = scan.ingredientsText === ingredientsText ? scan.aiResult : null;
  return { ...scan, status: 'ready', productName, ingredientsText, textWasCut, photoShows, source, aiResult };
}

/** A name that the scan has stays. A name without ingredients is kept, and the scan still asks for its list. */
export function withAnswer(scan: Scan, answer: LookupAnswer): Scan {
  if (answer === 'unreachable') return { ...scan, status: 'pending' };
  if (answer === 'notFound') return { ...scan, status: 'notFound' };

  const productName = scan.productName ?? productNameOf(answer.productName ?? '');
  const { text, wasCut } = cutLabel(answer.ingredientsText?.trim() ?? '');
  if (text === '') return { ...scan, status: 'notFound', productName };
  return withList(scan, {
    productName,
    ingredientsText: text,
    textWasCut: wasCut,
    photoShows: null,
    source: 'barcode',
  });
}

export const hasSameText = (one: IngredientList, other: IngredientList): boolean =>
  one.ingredientsText === other.ingredientsText && one.textWasCut === other.textWasCut;

export const hasSameList = (one: IngredientList, other: IngredientList): boolean =>
  hasSameText(one, other) && one.productName === other.productName && one.photoShows === other.photoShows;

/** Recipes change, so an old list is worth comparing with the pack. */
export const isDueForRecheck = (product: TaughtProduct, now: number): boolean =>
  now - product.confirmedAt >= RECHECK_AFTER_DAYS * millisecondsInDay;
