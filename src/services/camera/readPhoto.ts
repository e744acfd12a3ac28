import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cropToFrame, type Photo, type Size } from '../../domain/camera/framing';
import type { PhotoRow } from '../../domain/camera/photoEdge';
import { recogniseText } from '../textRecognition/recogniseText';
import { deletePhoto } from './deletePhoto';

const CROP_QUALITY = 0.95;

async function saveCrop(photo: Photo, view: Size): Promise<Photo> {
  const { crop, resized } = cropToFrame(photo, view);
  const edits = ImageManipulator.manipulate(photo.uri);
  try {
    edits.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    if (resized.width < crop.width) edits.resize(resized);
    const image = await edits.renderAsync();
    try {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: CROP_QUALITY });
      return { uri, ...resized };
    } finally {
      // In a browser, the rendered image is one more copy.
      if ('uri' in image) deletePhoto(String(image.uri));
      image.release();
    }
  } finally {
    edits.release();
  }
}

/** The print in the frame of a photo taken in `view`. Whatever happens, the photo and its crop are deleted. */
export async function readPhoto(photo: Photo, view: Size): Promise<PhotoRow[]> {
  const crop = await saveCrop(photo, view).finally(() => deletePhoto(photo.uri));
  const rows = await recogniseText(crop).finally(() => deletePhoto(crop.uri));
  return rows.some(({ text }) => /\p{L}{2}/u.test(text)) ? rows : [];
}
