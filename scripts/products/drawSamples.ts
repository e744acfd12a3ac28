import { toBuffer } from 'bwip-js/node';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { printedDigits } from '../../src/domain/barcodes/barcode';
import { LANGUAGES } from '../../src/domain/language';
import { samplesAmong } from '../../src/domain/scan/productLookup';
import { readSamples } from './readSamples';

const FOLDER = 'docs/sample-barcodes';
const PER_LANGUAGE = 3;

/** Draws the samples of docs/scanning.md. The white margin lets them be read on a dark page too. */
async function drawSamples(): Promise<void> {
  const { products } = readSamples();
  const shown = LANGUAGES.flatMap((language) => samplesAmong(products, language).slice(0, PER_LANGUAGE));
  const codes = [...shown.map(({ barcode }) => printedDigits(barcode)), '9529999999993'];

  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const text of codes) {
    const look = { scale: 3, height: 18, includetext: true, padding: 12, backgroundcolor: 'FFFFFF' };
    writeFileSync(`${FOLDER}/${text}.png`, await toBuffer({ bcid: 'ean13', text, ...look }));
  }
}

void drawSamples();
