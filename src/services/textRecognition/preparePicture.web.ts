import { darkOnWhite, liesSideways } from '../../domain/camera/ink';

export interface PreparedPicture {
  isSideways: boolean;
  /** The picture, turned clockwise by this many quarters. */
  turned: (quarters: number) => OffscreenCanvas;
}

function penOf(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D {
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('The photo cannot be drawn');
  return pen;
}

/** Tesseract drops whole lines of light print, and reads only level text. */
export async function preparePicture(uri: string): Promise<PreparedPicture> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = photo;
  const canvas = new OffscreenCanvas(width, height);
  const pen = penOf(canvas);
  pen.drawImage(photo, 0, 0);
  photo.close();

  const pixels = pen.getImageData(0, 0, width, height);
  const { data } = pixels;
  const values = new Uint8Array(width * height).map(
    (_, at) => 0.3 * data[4 * at]! + 0.59 * data[4 * at + 1]! + 0.11 * data[4 * at + 2]!,
  );
  const print = darkOnWhite({ width, height, values });
  print.values.forEach((grey, at) => (data[4 * at] = data[4 * at + 1] = data[4 * at + 2] = grey));
  pen.putImageData(pixels, 0, 0);

  const turned = (quarters: number): OffscreenCanvas => {
    const copy = quarters % 2 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
    const turning = penOf(copy);
    turning.translate(copy.width / 2, copy.height / 2);
    turning.rotate((quarters * Math.PI) / 2);
    turning.drawImage(canvas, -width / 2, -height / 2);
    return copy;
  };
  return { isSideways: liesSideways(print), turned };
}
