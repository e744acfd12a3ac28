import type { Worker } from 'tesseract.js';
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
      workerPath: '/recognition/worker.js',
      corePath: '/recognition/core.js',
      langPath: '/recognition',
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

export async function recogniseText(uri: string): Promise<string> {
  const [worker, picture] = await Promise.all([startedWorker(), preparePicture(uri)]);
  let best = { text: '', confidence: LOWEST_CONFIDENCE };
  for (const quarters of picture.isSideways ? [1, 3, 0] : [0, 2]) {
    const { data } = await worker.recognize(picture.turned(quarters), { rotateAuto: true });
    if (data.confidence >= best.confidence) best = data;
    if (best.confidence >= RIGHT_WAY_UP_FROM) break;
  }
  return best.text.replace(/\n+/g, '\n');
}

/** Loads the recogniser while the user aims. A failure shows when the photo is taken. */
export function prepareRecognition(): void {
  startedWorker().catch(() => undefined);
}
