import type { BarcodeDetector, DetectedBarcode } from 'barcode-detector/ponyfill';
import type { Symbology } from '../../../domain/barcodes/barcode';
import type { Sighting } from '../../../domain/barcodes/BarcodeReader';
import { centredIn, sizeInPicture, type Photo } from '../../../domain/camera/framing';

/** Where `scripts/web/servedFiles.ts` puts the decoder. */
const DECODER_PATH = 'barcodes/zxing_reader.wasm';
/** A blurred code that is held still can be misread alike in every picture, but seldom at two sizes. */
const CHECK_SCALES = [0.75, 1.3];
/** The blank that a decoder needs around the bars, as a share of their length. */
const QUIET_ZONE = 0.1;

const SYMBOLOGIES: Record<string, Symbology> = {
  ean_8: 'ean8',
  upc_e: 'upcE',
  qr_code: 'square',
  data_matrix: 'square',
};

/** The part of the picture that the video element shows, at the camera's resolution. */
function shownPicture(video: HTMLVideoElement): OffscreenCanvas {
  const view = { width: video.clientWidth, height: video.clientHeight };
  const picture = { width: video.videoWidth, height: video.videoHeight };
  const { x, y, width, height } = centredIn(picture, sizeInPicture(view, view, picture));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(video, -Math.round(x), -Math.round(y));
  return canvas;
}

export async function photoOf(video: HTMLVideoElement): Promise<Photo> {
  const canvas = shownPicture(video);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob()),
    width: canvas.width,
    height: canvas.height,
  };
}

let loading: Promise<BarcodeDetector> | undefined;

async function loadDecoder(): Promise<BarcodeDetector> {
  const zxing = await import('barcode-detector/ponyfill');
  zxing.purgeZXingModule();
  await zxing.prepareZXingModule({ overrides: { locateFile: () => DECODER_PATH }, fireImmediately: true });
  return new zxing.BarcodeDetector({
    formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'qr_code', 'data_matrix'],
  });
}

/** Loaded on first use, and again after a failure. */
function decoder(): Promise<BarcodeDetector> {
  loading ??= loadDecoder().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

async function readsInCloseUp(
  zxing: BarcodeDetector,
  picture: OffscreenCanvas,
  { rawValue, boundingBox: code }: DetectedBarcode,
): Promise<boolean> {
  const margin = Math.max(code.width, code.height) * QUIET_ZONE;
  const [width, height] = [code.width + 2 * margin, code.height + 2 * margin];
  for (const scale of CHECK_SCALES) {
    const closeUp = new OffscreenCanvas(width * scale, height * scale);
    const pen = closeUp.getContext('2d', { willReadFrequently: true });
    pen?.scale(scale, scale);
    pen?.drawImage(picture, margin - code.x, margin - code.y);
    if ((await zxing.detect(closeUp)).some((found) => found.rawValue === rawValue)) return true;
  }
  return false;
}

/** Rejects when the decoder can't be loaded. */
export async function barcodesIn(video: HTMLVideoElement): Promise<Sighting[]> {
  const zxing = await decoder();
  if (video.videoWidth * video.clientWidth * video.clientHeight === 0) return [];
  const picture = shownPicture(video);
  const scale = video.clientWidth / picture.width;
  const sightings: Sighting[] = [];
  for (const code of await zxing.detect(picture)) {
    const { x, y, width, height } = code.boundingBox;
    const bounds = { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
    const symbology = SYMBOLOGIES[code.format];
    // A square code corrects its own errors.
    if (symbology === 'square' || (await readsInCloseUp(zxing, picture, code)))
      sightings.push({ data: code.rawValue, symbology, bounds });
  }
  return sightings;
}
