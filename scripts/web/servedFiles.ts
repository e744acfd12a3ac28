/** Files that libraries would fetch from a CDN, by the path at which the app serves them itself. */
export const SERVED_FILES: Record<string, string> = {
  'index.html': 'scripts/web/index.html',
  'barcodes/zxing_reader.wasm': 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
  'recognition/worker.js': 'node_modules/tesseract.js/dist/worker.min.js',
  'recognition/core.js': 'node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'recognition/nld.traineddata.gz': 'node_modules/@tesseract.js-data/nld/4.0.0_best_int/nld.traineddata.gz',
  'recognition/eng.traineddata.gz': 'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
};
