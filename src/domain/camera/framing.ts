export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export type Photo = Size & { uri: string };

export type ScanTarget = 'barcode' | 'list';

const BARCODE_FRAME: Size = { width: 300, height: 180 };
/** Leaves room above and below the frame for the hint and the shutter. */
const CONTROLS_HEIGHT = 2 * 96;
/** A little more than the frame is kept, for a hand that moves as it presses. */
const CROP_SLACK = 1.12;
/** Enough for small print, and quick to recognise. */
const LONGEST_CROP_SIDE = 2000;

export const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

export const centredIn = (outer: Size, { width, height }: Size): Box => ({
  x: (outer.width - width) / 2,
  y: (outer.height - height) / 2,
  width,
  height,
});

/** The aiming frame. It is always centred, so it stays in place however the phone or the photo is turned. */
export function frameIn(view: Size, target: ScanTarget): Box {
  return centredIn(
    view,
    target === 'barcode'
      ? {
          width: Math.min(BARCODE_FRAME.width, view.width * 0.8),
          height: Math.min(BARCODE_FRAME.height, view.height * 0.45),
        }
      : { width: view.width * 0.9, height: Math.max(view.height - CONTROLS_HEIGHT, view.height * 0.45) },
  );
}

/** The size in a picture's pixels of `part` of a view that the picture fills, its overflow hidden. */
export function sizeInPicture(part: Size, view: Size, picture: Size): Size {
  const scale = Math.min(picture.width / view.width, picture.height / view.height);
  return { width: part.width * scale, height: part.height * scale };
}

const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

/** The picture in which Android looks for codes, with the phone upright. Only its proportions matter. */
const ANALYSED_PICTURE: Size = { width: 3, height: 4 };

/**
 * Where a box is on the screen, when Android placed it by fitting a sideways picture to the upright view. Which
 * way the phone was turned is unknown, so this may be its mirror image through the middle.
 */
export function turnedBack(box: Box, view: Size): Box {
  const zoomOf = ({ width, height }: Size): number => Math.max(view.width / width, view.height / height);
  const scale = zoomOf(ANALYSED_PICTURE) / zoomOf(turned(ANALYSED_PICTURE));
  return {
    x: view.width / 2 + (box.y - view.height / 2) * scale,
    y: view.height / 2 - (box.x + box.width - view.width / 2) * scale,
    width: box.height * scale,
    height: box.width * scale,
  };
}

/**
 * The part of a photo that was in the list's frame, and the size to give it. A phone held sideways turns its
 * photo but not its screen, and doesn't say so; the crop covers the frame either way.
 */
export function cropToFrame(photo: Size, view: Size): { crop: Box; resized: Size } {
  const frame = frameIn(view, 'list');
  const upright = sizeInPicture(frame, view, photo);
  const sideways = sizeInPicture(turned(frame), turned(view), photo);
  const marginAlong = (side: keyof Size): number =>
    Math.max(0, Math.floor((photo[side] - Math.max(upright[side], sideways[side]) * CROP_SLACK) / 2));

  const [x, y] = [marginAlong('width'), marginAlong('height')];
  const crop = { x, y, width: photo.width - 2 * x, height: photo.height - 2 * y };
  const scale = Math.min(1, LONGEST_CROP_SIDE / Math.max(crop.width, crop.height));
  return {
    crop,
    resized: { width: Math.round(crop.width * scale), height: Math.round(crop.height * scale) },
  };
}
