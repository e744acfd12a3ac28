import type { Page, Worker } from 'tesseract.js';
import type { Photo, Point, Size } from '../../domain/camera/framing';
import { isAtEdge, type PhotoRow } from '../../domain/camera/photoEdge';
import { preparePicture } from './preparePicture.web';

/** Specks and wood grain come out as letters too, but far below this. */
const LOWEST_CONFIDENCE = 35;
/** Text that is upside down comes out at about 40, and legible text at over 80. */
const RIGHT_WAY_UP_FROM = 65;
/** Sauvola's, which copes with shadows and leaves a blank page blank. */
const LOCAL_THRESHOLDING = '2';

let starting: Promise<Worker> | undefined;

/** The paths are those of `scripts/web/servedFiles.ts`. */
async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(['nld', 'eng'], OEM.LSTM_ONLY, {
      workerPath: 'recognition/worker.js',
      corePath: 'recognition/core.js',
      langPath: 'recognition',
      workerBlobURL: false,
      cacheMethod: 'none',
      // The only place where a failure to load a language is reported.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ thresholding_method: LOCAL_THRESHOLDING });
  return worker;
}

function startedWorker(): Promise<Worker> {
  starting ??= startWorker().catch((error: unknown) => {
    starting = undefined;
    throw error;
  });
  return starting;
}

/** Tesseract levels a tilted picture about its middle, and places the lines in that one. */
function rowsOf({ blocks, rotateRadians }: Page, picture: Size): PhotoRow[] {
  const angle = -(rotateRadians ?? 0);
  const [cos, sin, midX, midY] = [Math.cos(angle), Math.sin(angle), picture.width / 2, picture.height / 2];
  const tilted = (x: number, y: number): Point => ({
    x: midX + (x - midX) * cos - (y - midY) * sin,
    y: midY + (x - midX) * sin + (y - midY) * cos,
  });
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      isAtEdge: isAtEdge([tilted(x0, y0), tilted(x1, y0), tilted(x1, y1), tilted(x0, y1)], angle, picture),
    }));
}

export async function recogniseText({ uri }: Photo): Promise<PhotoRow[]> {
  const [worker, picture] = await Promise.all([startedWorker(), preparePicture(uri)]);
  let best = { rows: [] as PhotoRow[], confidence: LOWEST_CONFIDENCE };
  for (const quarters of picture.isSideways ? [1, 3, 0] : [0, 2]) {
    const turned = picture.turned(quarters);
    const { data } = await worker.recognize(turned, { rotateAuto: true }, { blocks: true });
    if (data.confidence >= best.confidence)
      best = { rows: rowsOf(data, turned), confidence: data.confidence };
    if (best.confidence >= RIGHT_WAY_UP_FROM) break;
  }
  return best.rows;
}

/** Loads the recogniser while the user aims. A failure shows when the photo is taken. */
export function prepareRecognition(): void {
  startedWorker().catch(() => undefined);
}
